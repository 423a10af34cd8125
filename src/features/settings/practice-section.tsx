import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

export function PracticeSection(): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Daily practice`}>
      <Row icon={Sunrise} title={t`Prayer times`} onPress={() => router.push('/prayer-times')} />
      <Row icon={CalendarDays} title={t`Record`} onPress={() => router.push('/record')} />
      <Row icon={ListOrdered} title={t`My daily set`} onPress={() => router.push('/my-set')} />
      <Row
        icon={PenLine}
        title={t`My supplications`}
        onPress={() => router.push('/my-supplications')}
      />
    </Section>
  );
}
