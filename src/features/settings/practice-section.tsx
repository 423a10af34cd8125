import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

export function PracticeSection(): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Daily practice`}>
      <Row icon="Sunrise" title={t`Prayer times`} onPress={() => router.push('/prayer-times')} />
      <Row icon="CalendarDays" title={t`Record`} onPress={() => router.push('/record')} />
      <Row icon="ListChecks" title={t`My daily set`} onPress={() => router.push('/my-set')} />
      <Row
        icon="NotebookPen"
        title={t`My supplications`}
        onPress={() => router.push('/my-supplications')}
      />
    </Section>
  );
}
