import { type ComponentType, lazy, type ReactElement, Suspense, useState } from 'react';

/** Like React.lazy, which caches a rejection for ever, but the next mount retries a failed load. */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const createAttempt = (): ComponentType<Props> =>
    lazy(async () => {
      try {
        return await loadModule();
      } catch (error) {
        currentAttempt = createAttempt();
        throw error;
      }
    });
  let currentAttempt = createAttempt();

  return function LazyComponent(props: Props): ReactElement {
    const [Attempt] = useState(() => currentAttempt);
    return (
      <Suspense>
        <Attempt {...props} />
      </Suspense>
    );
  };
}
