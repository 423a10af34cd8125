import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { Page } from '@/ui/page';

import { CalculationSection } from './calculation-section';
import { LocationPrompt } from './location-prompt';
import { LocationSection } from './location-section';
import { TodaySection } from './today-section';

export function PrayerTimesScreen(): ReactElement {
  const { t } = useLingui();
  const settings = useObservable(useServices().prayer.settings);
  return (
    <Screen title={t`Prayer times`}>
      <Page>
        {settings ? (
          <>
            <TodaySection settings={settings} />
            <CalculationSection settings={settings} />
            <LocationSection />
          </>
        ) : (
          <LocationPrompt />
        )}
      </Page>
    </Screen>
  );
}
