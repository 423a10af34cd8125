import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { LOCATOR_FAILURES } from '@/domain/ports/locator';
import { Screen } from '@/features/common/screen';
import { announceMessage } from '@/ui/announce';
import { Notice } from '@/ui/notice';
import { Page } from '@/ui/page';
import { SearchField } from '@/ui/search-field';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { CityList } from './city-list';
import { LocateButton } from './locate-button';
import { closeLocationScreen } from './navigation';

const MAX_QUERY_LENGTH = 80;

const FAILURE_MESSAGES = {
  denied: msg`The app has no permission to read your location. Choosing your city works just as well.`,
  unavailable: msg`Your location could not be found. Choose your city, or check that location is switched on and try again.`,
};

// Holds the query below the Screen, so that a keystroke does not render the top bar again.
function CitySearch(): ReactElement {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ failure?: string }>();
  const [failure, setFailure] = useState(LOCATOR_FAILURES.find((name) => name === params.failure));
  const [query, setQuery] = useState('');
  const pageRef = useRef<ScrollView>(null);
  const failureMessage = failure && t(FAILURE_MESSAGES[failure]);
  useEffect(() => {
    if (failureMessage) announceMessage(failureMessage);
  }, [failureMessage]);
  const changeQuery = (text: string): void => {
    setQuery(text);
    pageRef.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <>
      <View style={styles.control}>
        <SearchField
          label={t`City or country`}
          value={query}
          onChangeText={changeQuery}
          maxLength={MAX_QUERY_LENGTH}
          testID="city-search"
        />
      </View>
      <Page ref={pageRef}>
        {query === '' && (
          <>
            {failureMessage && <Notice message={failureMessage} testID="locator-notice" />}
            <View style={styles.control}>
              <LocateButton
                variant="secondary"
                onSaved={closeLocationScreen}
                onFailure={setFailure}
              />
            </View>
          </>
        )}
        <CityList query={query} />
      </Page>
    </>
  );
}

export function LocationScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Choose a city`}>
      <CitySearch />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm },
});
