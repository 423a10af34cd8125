import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import type { SheetProps } from './sheet-panel';

type LoadResult = { Panel: ComponentType<SheetProps> } | { error: unknown };

let loadedPanel: LoadResult | undefined;

/** The panel brings Reanimated and Gesture Handler, which the first screen must not load. */
export async function preloadSheet(): Promise<void> {
  const { SheetPanel } = await import('./sheet-panel');
  loadedPanel ??= { Panel: SheetPanel };
}

/** A bottom sheet, open for as long as it is mounted. Keep form state in its children. */
export function Sheet(props: SheetProps): ReactElement | null {
  // React.lazy would hold the panel back for 300 ms, and would cache a failed load for ever.
  const [result, setResult] = useState(loadedPanel);
  useEffect(() => {
    preloadSheet().then(
      () => setResult(loadedPanel),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  if (!result) return null;
  if ('error' in result) throw result.error;
  return <result.Panel {...props} />;
}
