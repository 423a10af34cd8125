import { type ComponentType, type ReactElement, useEffect } from 'react';

import { createObservable } from '@/domain/observable';
import { useObservable } from '@/features/common/use-observable';
import { type AppDependencies, Launcher } from '@/services/launcher';
import { loadAllFonts, loadInitialFonts } from '@/ui/fonts';
import { runAfterPaint } from '@/ui/run-after-paint';

import { AppearanceProvider } from './appearance-provider';
import { LaunchedApp, type RouteContext } from './launched-app';
import { UnexpectedFailure } from './unexpected-failure';

/** Starts loading at once, without waiting for React, and returns the root component. */
export function createApp(
  dependencies: AppDependencies,
  routes: RouteContext,
  onFirstScreen?: () => void,
): ComponentType {
  const { device } = dependencies.ports;
  const launcher = new Launcher(dependencies);
  const status = createObservable<'loading' | 'ready' | 'failed'>('loading');

  const loadApp = (): Promise<void> => {
    // The book is still readable in the system's fonts.
    const fontsLoaded = loadInitialFonts().catch(console.error);
    return Promise.all([launcher.launchApp(), fontsLoaded]).then(
      () => status.set('ready'),
      (error: unknown) => {
        console.error(error);
        status.set('failed');
      },
    );
  };
  void loadApp();

  return function App(): ReactElement | null {
    const currentStatus = useObservable(status);
    const launch = useObservable(launcher.current);
    useEffect(() => {
      if (currentStatus !== 'ready') return;
      return runAfterPaint(() => {
        loadAllFonts().catch(console.error);
        onFirstScreen?.();
      });
    }, [currentStatus]);
    if (currentStatus === 'loading') return null;
    if (launch) return <LaunchedApp launch={launch} routes={routes} onRetry={loadApp} />;
    return (
      <AppearanceProvider language={device.getLanguage()} theme="system" device={device}>
        <UnexpectedFailure onRetry={() => void loadApp()} />
      </AppearanceProvider>
    );
  };
}
