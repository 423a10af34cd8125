import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/features/common/names';
import { Screen } from '@/features/common/screen';
import { TransliterationKey } from '@/features/common/transliteration-key';
import { Ornament } from '@/ui/ornament';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { CreditsSection } from './credits-section';

export function AboutScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`About`}>
      {/* The page has no controls, so it takes focus itself to be scrolled by keyboard. */}
      <Page tabIndex={0} role="group" aria-label={t`About`}>
        <View style={styles.titlePage}>
          <Text variant="title" align="center">
            {t(APP_NAME)}
          </Text>
          <Ornament />
          <Text tone="muted" align="center">
            {t`From the Qur’an and the Sunnah`}
          </Text>
        </View>
        <Section title={t`How the text was made`}>
          <View style={styles.paragraphs}>
            <Text>
              {t`The Arabic text of this edition is model-written: an AI model wrote it out. It was compared by program with four digital editions and with the cited hadith. It has not yet been reviewed by a scholar.`}
            </Text>
            <Text>
              {t`Some cited sources could not be checked, and the comparison did not cover the notes and virtues. No hadith is graded. The vocalised verses come from the Qur’an text credited below.`}
            </Text>
            <Text>
              {t`The English texts, those of the verses included, are model-written renderings of the meaning. The transliteration is derived from the Arabic by program.`}
            </Text>
          </View>
        </Section>
        <Section title={t`Privacy`}>
          <View style={styles.paragraphs}>
            <Text>
              {t`The app sends nothing anywhere, and has no account. Your counts, favourites, reminders, own texts and location are kept on this device.`}
            </Text>
          </View>
        </Section>
        <CreditsSection />
        <Section title={t`Pronunciation key`}>
          <TransliterationKey />
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titlePage: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.lg },
  paragraphs: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
});
