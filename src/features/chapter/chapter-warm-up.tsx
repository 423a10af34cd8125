import { useIsFocused } from 'expo-router';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChapterOccasions, getChapterView } from '@/domain/practice/daily-set';
import { OccasionSwitch } from '@/features/common/occasion-switch';
import { useServices } from '@/features/common/services-context';
import { runAfterPaint } from '@/ui/run-after-paint';

import { CardList } from './card-list';
import { ReciteBar } from './recite-bar';

const NEXT_PHASES = { waiting: 'mounted', mounted: 'done' } as const;

function SampleChapter(): ReactElement {
  const view = getChapterView('morning');
  const recitation = useServices().practice.getChapterRecitation(view);
  return (
    <View aria-hidden style={styles.offscreen}>
      <OccasionSwitch occasions={getChapterOccasions(view.chapterId)} occasion={view.occasion} />
      <CardList steps={recitation.steps.slice(0, 1)} targetItem={undefined} />
      <ReciteBar view={view} recitation={recitation} />
    </View>
  );
}

/**
 * Mounts one card offscreen for a frame, after the first screen has been painted. Whichever chapter
 * is opened first then finds its modules evaluated, its styles created and its font shaped.
 */
export function ChapterWarmUp(): ReactElement | null {
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<'waiting' | 'mounted' | 'done'>('waiting');
  useEffect(() => {
    if (phase === 'done') return;
    return runAfterPaint(() => startTransition(() => setPhase(NEXT_PHASES[phase])));
  }, [phase]);
  return phase === 'mounted' && isFocused ? <SampleChapter /> : null;
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: '100%', width: '100%', height: '100%', opacity: 0 },
});
