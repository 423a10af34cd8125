import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { THEMES } from '@/domain/settings/settings';
import { useSetting, useSettingsUpdater } from '@/features/common/use-setting';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { PAGE_MARGIN } from '@/ui/tokens';

export function ThemeSection(): ReactElement {
  const { t } = useLingui();
  const selectedTheme = useSetting('theme');
  const updateSettings = useSettingsUpdater();
  const labels = { system: t`System`, light: t`Light`, dark: t`Dark` };
  return (
    <Section title={t`Theme`}>
      <View style={{ paddingHorizontal: PAGE_MARGIN }}>
        <Segmented
          label={t`Theme`}
          options={THEMES.map((theme) => ({ value: theme, label: labels[theme] }))}
          value={selectedTheme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </View>
    </Section>
  );
}
