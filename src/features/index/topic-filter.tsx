import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Topic, TOPICS } from '@/domain/book/book';
import { Chip } from '@/ui/chip';
import { Incremental } from '@/ui/incremental';
import { MAX_COLUMN_WIDTH, PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { useIsShortLandscape } from '@/ui/use-is-short-landscape';

const TOPIC_NAMES: Readonly<Record<Topic, MessageDescriptor>> = {
  daily: msg`Day and night`,
  prayer: msg`Prayer`,
  home: msg`Home and family`,
  food: msg`Food and fasting`,
  travel: msg`Travel`,
  distress: msg`Distress and protection`,
  sickness: msg`Sickness and death`,
  people: msg`Manners`,
  nature: msg`Weather and nature`,
  hajj: msg`Hajj and Umrah`,
  praise: msg`Praise and forgiveness`,
};

interface TopicFilterProps {
  readonly topic: Topic | null;
  readonly onChange: (topic: Topic | null) => void;
}

export function TopicFilter({ topic, onChange }: TopicFilterProps): ReactElement {
  const { t } = useLingui();
  const isShortLandscape = useIsShortLandscape();
  // A wide window usually has a mouse, which cannot scroll sideways.
  const isWide = useWindowDimensions().width >= MAX_COLUMN_WIDTH && !isShortLandscape;
  const chips = (
    <View role="radiogroup" aria-label={t`Topics`} style={[styles.chips, isWide && styles.wrapped]}>
      <Incremental initialCount={isWide ? Infinity : 5} batchSize={TOPICS.length}>
        {[null, ...TOPICS].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(TOPIC_NAMES[option]) : t`All`}
            isSelected={option === topic}
            onPress={() => onChange(option === topic ? null : option)}
          />
        ))}
      </Incremental>
    </View>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: {
    flexDirection: 'row',
    columnGap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.md,
  },
  wrapped: { flexWrap: 'wrap' },
});
