import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Language } from '@/domain/language';
import { useSetting, useSettingsUpdater } from '@/features/common/use-setting';
import { Section } from '@/ui/section';
import { type Option, Segmented } from '@/ui/segmented';
import { PAGE_MARGIN } from '@/ui/tokens';

// Not translated, so that readers can find their own language from the other one.
const LANGUAGE_OPTIONS: readonly Option<Language>[] = [
  { value: 'ar', label: 'العربية', language: 'ar' },
  { value: 'en', label: 'English', language: 'en' },
];

export function LanguageSection(): ReactElement {
  const { t } = useLingui();
  const selectedLanguage = useSetting('language');
  const updateSettings = useSettingsUpdater();
  return (
    <Section title={t`Language`}>
      <View style={{ paddingHorizontal: PAGE_MARGIN }}>
        <Segmented
          label={t`Language`}
          options={LANGUAGE_OPTIONS}
          value={selectedLanguage}
          onChange={(language) => updateSettings({ language })}
        />
      </View>
    </Section>
  );
}
