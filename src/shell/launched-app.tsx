import { ExpoRoot } from 'expo-router';
import { type ComponentProps, memo, type ReactElement, useEffect } from 'react';

import { ServicesContext } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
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

const Router = memo(ExpoRoot);

export function LaunchedApp({ launch, routes, onRetry }: LaunchedAppProps): ReactElement {
  const { services, databaseStatus, startBackgroundWork } = launch;
  const language = useSelector(services.settings.current, (settings) => settings.language);
  const theme = useSelector(services.settings.current, (settings) => settings.theme);

  useEffect(() => {
    if (databaseStatus === 'locked') return;
    let stopBackgroundWork = runAfterPaint(() => {
      stopBackgroundWork = startBackgroundWork();
    });
    return () => stopBackgroundWork();
  }, [databaseStatus, startBackgroundWork]);

  return (
    <AppearanceProvider language={language} theme={theme} device={services.device}>
      <DatabaseGate status={databaseStatus} onRetry={onRetry}>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <Router context={routes} />
          </ErrorBoundary>
        </ServicesContext>
      </DatabaseGate>
    </AppearanceProvider>
  );
}
