import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Item } from '@/domain/book/item';
import { CountPad } from '@/features/common/count-pad';
import { CountingLayout } from '@/features/common/counting-layout';
import { OccasionSwitch } from '@/features/common/occasion-switch';
import { RecitedItem } from '@/features/common/recited-item';
import { useServices } from '@/features/common/services-context';
import { UndoTapButton } from '@/features/common/undo-tap-button';
import { useOccasion } from '@/features/common/use-occasion';
import { useCount } from '@/features/common/use-progress';
import { useTapReporter } from '@/features/common/use-tap-reporter';
import { useKeyHandlers } from '@/ui/use-key-handlers';

import { ResetButton } from './reset-button';

export function ItemCounter({ item }: { readonly item: Item }): ReactElement {
  const { practice, counting } = useServices();
  const { height } = useWindowDimensions();
  const { occasion, occasions } = useOccasion(item.chapterId, item);
  const step = useMemo(() => practice.getItemStep(item, occasion), [practice, item, occasion]);
  const count = useCount(step);
  const reportTap = useTapReporter();
  const handleTap = (): void => reportTap(counting.addTap(step));
  useKeyHandlers({ onSpace: handleTap });

  const itemOccasions = item.occasions.length > 0 ? item.occasions : occasions;
  const header = useMemo(
    () =>
      occasion &&
      !item.isOncePerDay && <OccasionSwitch occasions={itemOccasions} occasion={occasion} />,
    [item, itemOccasions, occasion],
  );
  return (
    <CountingLayout
      text={<RecitedItem item={item} onPress={handleTap} header={header} />}
      pad={
        <CountPad
          count={count}
          target={item.repeat}
          ringSize={height > 700 ? 184 : 124}
          onTap={handleTap}
        />
      }
    >
      <UndoTapButton canUndo={count > 0} onUndo={() => counting.undoTap(step)} />
      <ResetButton onReset={() => counting.resetCount(step)} />
    </CountingLayout>
  );
}
