import { useLingui } from '@lingui/react/macro';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { Incremental } from '@/ui/incremental';
import { Page } from '@/ui/page';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

import { BackupSection } from './backup-section';
import { CounterSection } from './counter-section';
import { LanguageSection } from './language-section';
import { PracticeSection } from './practice-section';
import { PurchasesSection } from './purchases-section';
import { TextSection } from './text-section';
import { ThemeSection } from './theme-section';

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const { purchases } = useServices();
  const pageRef = useRef<ScrollView>(null);
  useScrollToTop(pageRef);
  return (
    <Screen kind="tab" title={t`Settings`}>
      <Page ref={pageRef}>
        <Incremental initialCount={2} batchSize={6}>
          <TextSection />
          <CounterSection />
          <ThemeSection />
          <LanguageSection />
          <PracticeSection />
          <BackupSection />
          {purchases && <PurchasesSection purchases={purchases} />}
          <Section title={t`The app`}>
            <Row icon="Info" title={t`About`} onPress={() => router.push('/about')} />
          </Section>
        </Incremental>
      </Page>
    </Screen>
  );
}
