import { Children, type ReactNode } from 'react';

import { useIncrementalCount } from './use-incremental-count';

interface IncrementalProps {
  readonly initialCount: number;
  readonly batchSize: number;
  readonly children: ReactNode;
}

/** Mounts the children that fill the screen at once, and the others in batches, a frame apart. */
export function Incremental({ initialCount, batchSize, children }: IncrementalProps): ReactNode {
  const elements = Children.toArray(children);
  return elements.slice(0, useIncrementalCount(elements.length, initialCount, batchSize));
}
