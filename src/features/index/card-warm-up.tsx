import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChapterView } from '@/domain/practice/daily-set';
import { ItemCard } from '@/features/common/item-card';
import { useServices } from '@/features/common/services-context';
import { runAfterPaint } from '@/ui/run-after-paint';

const NEXT_PHASES = { waiting: 'mounted', mounted: 'done' } as const;

/**
 * Mounts one invisible card for a frame, after the Index is on screen. The first chapter or Arabic
 * search then finds the card's modules, styles and font already loaded.
 */
export function CardWarmUp(): ReactElement | null {
  const { practice } = useServices();
  const [phase, setPhase] = useState<'waiting' | 'mounted' | 'done'>('waiting');
  useEffect(() => {
    if (phase === 'done') return;
    return runAfterPaint(() => startTransition(() => setPhase(NEXT_PHASES[phase])));
  }, [phase]);
  if (phase !== 'mounted') return null;

  const [step] = practice.getChapterRecitation(getChapterView('morning')).steps;
  return (
    <View aria-hidden style={styles.invisible}>
      {step && <ItemCard step={step} />}
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', bottom: '200%', width: '100%', opacity: 0 },
});
