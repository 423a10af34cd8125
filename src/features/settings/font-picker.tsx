import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { LocalizedText } from '@/domain/language';
import { FONT_FAMILIES, type FontFamily } from '@/domain/settings/settings';
import { useLocalization } from '@/features/common/use-localization';
import { useSetting, useSettingsUpdater } from '@/features/common/use-setting';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

const FONT_NAMES: Record<FontFamily, LocalizedText> = {
  notoNaskh: { en: 'Noto Naskh', ar: 'نوتو نسخ' },
  amiri: { en: 'Amiri', ar: 'أميري' },
  scheherazade: { en: 'Scheherazade', ar: 'شهرزاد' },
};

const SPECIMEN_TEXT = 'أَبْجَد هَوَّز';

function FontSpecimen({ fontFamily }: { readonly fontFamily: FontFamily }): ReactElement {
  return (
    <Text
      language="ar"
      align="center"
      aria-hidden
      style={{ fontFamily, fontSize: 20, lineHeight: 50 }}
    >
      {SPECIMEN_TEXT}
    </Text>
  );
}

export function FontPicker(): ReactElement {
  const { t } = useLingui();
  const { language } = useLocalization();
  const selectedFamily = useSetting('fontFamily');
  const updateSettings = useSettingsUpdater();
  return (
    <Segmented
      label={t`Font`}
      options={FONT_FAMILIES.map((fontFamily) => ({
        value: fontFamily,
        label: FONT_NAMES[fontFamily][language],
        illustration: <FontSpecimen fontFamily={fontFamily} />,
      }))}
      value={selectedFamily}
      onChange={(fontFamily) => updateSettings({ fontFamily })}
    />
  );
}
