import { useEffect, useState } from 'react';

import type { City } from '@/domain/cities/city';
import { useServices } from '@/features/common/services-context';
import { runAfterPaint } from '@/ui/run-after-paint';

type CitiesState = readonly City[] | 'loading' | 'failed';

export function useCities(): { cities: CitiesState; retryLoading: () => void } {
  const { prayer } = useServices();
  const [cities, setCities] = useState<CitiesState>('loading');
  useEffect(() => {
    if (cities !== 'loading') return;
    return runAfterPaint(() => {
      prayer.loadCities().then(setCities, (error: unknown) => {
        console.error(error);
        setCities('failed');
      });
    });
  }, [cities, prayer]);
  return { cities, retryLoading: () => setCities('loading') };
}
