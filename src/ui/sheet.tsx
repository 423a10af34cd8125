import { lazy, type ReactElement, Suspense } from 'react';

import type { SheetProps } from './sheet-panel';

// The sheet brings Reanimated and Gesture Handler with it, which the first screen must not load.
const SheetPanel = lazy(() => import('./sheet-panel'));

/** A bottom sheet, open for as long as it is mounted. Keep form state in its children. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  );
}
