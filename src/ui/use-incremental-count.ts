import { startTransition, useEffect, useState } from 'react';

import { runAfterPaint } from './run-after-paint';

/** How many of `totalCount` rows to render: `initialCount` at first, then more after each frame. */
export function useIncrementalCount(
  totalCount: number,
  initialCount: number,
  batchSize: number,
): number {
  const [count, setCount] = useState(initialCount);
  useEffect(() => {
    if (count >= totalCount) return;
    // A transition lets a tap or a keystroke interrupt the batch.
    return runAfterPaint(() => startTransition(() => setCount(count + batchSize)));
  }, [count, totalCount, batchSize]);
  return count;
}
