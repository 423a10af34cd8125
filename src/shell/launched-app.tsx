import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';

import { ServicesContext, useServices } from '@/features/common/services-context';
import { useSetting } from '@/features/common/use-setting';
import type { Launch } from '@/services/launcher';
import { runAfterPaint } from '@/ui/run-after-paint';

import { AppearanceProvider } from './appearance-provider';
import { DatabaseGate } from './database-gate';
import { ErrorBoundary } from './error-boundary';

export type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

interface LaunchedAppProps {
  readonly launch: Launch;
  readonly routes: RouteContext;
  readonly onRetry: () => Promise<void>;
}

// Observes the settings by itself, so that `children` keep their identity when one changes.
function StoredAppearance({ children }: { readonly children: ReactNode }): ReactElement {
  const { device } = useServices();
  return (
    <AppearanceProvider
      language={useSetting('language')}
      theme={useSetting('theme')}
      device={device}
    >
      {children}
    </AppearanceProvider>
  );
}

export function LaunchedApp({ launch, routes, onRetry }: LaunchedAppProps): ReactElement {
  const { services, databaseStatus, startBackgroundWork } = launch;

  useEffect(() => {
    if (databaseStatus === 'locked') return;
    let stopBackgroundWork = runAfterPaint(() => {
      stopBackgroundWork = startBackgroundWork();
    });
    return () => stopBackgroundWork();
  }, [databaseStatus, startBackgroundWork]);

  return (
    <ServicesContext value={services}>
      <StoredAppearance>
        <DatabaseGate status={databaseStatus} onRetry={onRetry}>
          <ErrorBoundary>
            <ExpoRoot context={routes} />
          </ErrorBoundary>
        </DatabaseGate>
      </StoredAppearance>
    </ServicesContext>
  );
}
