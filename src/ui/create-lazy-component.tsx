import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

/**
 * Renders nothing until the component has loaded. React.lazy would hold it back for 300 ms, and
 * would cache a failed load for ever; here the next mount retries.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  return function LazyComponent(props: Props): ReactElement | null {
    const [result, setResult] = useState<
      { Component: ComponentType<Props> } | { error: unknown }
    >();
    useEffect(() => {
      loadModule().then(
        (module) => setResult({ Component: module.default }),
        (error: unknown) => setResult({ error }),
      );
    }, []);

    if (!result) return null;
    if ('error' in result) throw result.error;
    return <result.Component {...props} />;
  };
}
