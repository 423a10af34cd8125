import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontSizeControl } from '@/features/common/font-size-control';
import { TransliterationKey } from '@/features/common/transliteration-key';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { FontPicker } from './font-picker';
import { SettingSwitch } from './setting-switch';
import { TextPreview } from './text-preview';

export function TextSection(): ReactElement {
  const { t } = useLingui();
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  return (
    <Section title={t`Text and font`}>
      <Text aria-hidden style={styles.sizeLabel}>{t`Font size`}</Text>
      {/* Above the preview, whose growth would otherwise move the slider during a drag. */}
      <View style={styles.sizeControl}>
        <FontSizeControl />
      </View>
      <View style={styles.specimens}>
        <TextPreview />
        <FontPicker />
      </View>
      <SettingSwitch name="showDiacritics" title={t`Diacritics`} />
      <SettingSwitch name="showMeaning" title={t`Meaning`} />
      <SettingSwitch name="showTransliteration" title={t`Transliteration`} />
      <Row title={t`Pronunciation key`} onPress={() => setIsKeyOpen(true)} />
      {isKeyOpen && (
        <Sheet title={t`Pronunciation key`} onClose={() => setIsKeyOpen(false)}>
          <TransliterationKey />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  sizeLabel: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.xs },
  sizeControl: { paddingHorizontal: SPACE.sm },
  specimens: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.sm },
});
