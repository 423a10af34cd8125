import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '@/domain/book/book';
import { AdBanner } from '@/features/common/ad-banner';
import { APP_NAME } from '@/features/common/names';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { IconButton } from '@/ui/icon-button';
import { SearchField } from '@/ui/search-field';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { CounterButton } from './counter-button';
import { SearchResults } from './search-results';
import { TableOfContents } from './table-of-contents';

// Holds the query below the Screen, so that a keystroke does not render the top bar again.
function SearchableIndex(): ReactElement {
  const { t } = useLingui();
  const { search } = useServices();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<Topic | null>(null);
  const trimmedQuery = query.trim();
  const clearQuery = useCallback(() => setQuery(''), []);
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t`Search the book`}
          value={query}
          onChangeText={setQuery}
          onFocus={() => search.requestIndex()}
          testID="search-input"
        />
      </View>
      {trimmedQuery === '' ? (
        <TableOfContents topic={topic} onTopicChange={setTopic} />
      ) : (
        <SearchResults query={trimmedQuery} onClear={clearQuery} />
      )}
    </>
  );
}

export function IndexScreen(): ReactElement {
  const { t } = useLingui();
  const actions = (
    <>
      <IconButton
        icon="CalendarDays"
        size={20}
        label={t`Record`}
        onPress={() => router.navigate('/record')}
      />
      <CounterButton />
    </>
  );
  return (
    <Screen kind="tab" title={t(APP_NAME)} actions={actions}>
      <SearchableIndex />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm },
});
