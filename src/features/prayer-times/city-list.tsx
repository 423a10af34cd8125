import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { City } from '@/domain/cities/city';
import { searchCities, suggestCities } from '@/domain/cities/city-search';
import { normalizePlaceName } from '@/domain/cities/search-key';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useSelector } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Incremental } from '@/ui/incremental';
import { Row } from '@/ui/row';
import { useTheme } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

import { closeLocationScreen } from './navigation';
import { useCities } from './use-cities';

export const CityList = memo(function CityList({
  query,
}: {
  readonly query: string;
}): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { cities, retryLoading } = useCities();
  const timeZone = useSelector(useServices().time.moment, (moment) => moment.timeZone);

  if (cities === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t`Loading cities`}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (cities === 'failed') {
    return (
      <EmptyState icon="TriangleAlert" title={t`The city list could not be loaded`}>
        <Button label={t`Try again`} onPress={retryLoading} />
      </EmptyState>
    );
  }
  const hasQuery = normalizePlaceName(query) !== '';
  const results = hasQuery ? searchCities(cities, query) : suggestCities(cities, timeZone);
  if (results.length === 0) {
    return (
      <EmptyState
        icon="SearchX"
        title={t`No city found`}
        message={t`Try another spelling, or the nearest larger city.`}
      />
    );
  }
  // Index keys let each keystroke update the rows in place instead of remounting them.
  return (
    <Incremental initialCount={13} batchSize={20}>
      {results.map((city, index) => (
        <CityRow key={index} city={city} />
      ))}
    </Incremental>
  );
});

const CityRow = memo(function CityRow({ city }: { readonly city: City }): ReactElement {
  const { prayer } = useServices();
  const { language } = useLocalization();
  const handleSaveFailure = useSaveFailureHandler();
  return (
    <Row
      title={city.name[language]}
      description={[city.country.name[language], city.region].filter(Boolean).join(' · ')}
      accessory={null}
      onPress={() => void prayer.selectCity(city).then(closeLocationScreen, handleSaveFailure)}
      testID="city-row"
    />
  );
});

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
});
