import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/features/common/navigation';
import { Screen } from '@/features/common/screen';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/search-field';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { PickerList } from './picker-list';

export function PickerScreen(): ReactElement {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query.trim());
  return (
    <Screen title={t`Add to my daily set`}>
      <View style={styles.search}>
        <SearchField
          label={t`Search for an item`}
          value={query}
          onChangeText={setQuery}
          testID="picker-search"
        />
      </View>
      {/* The key resets the scroll offset and the expanded chapters for each query. */}
      <PickerList key={listedQuery} query={listedQuery} onChangeQuery={setQuery} />
      <BottomBar>
        <Button label={t`Done`} onPress={navigateBack} style={styles.button} testID="picker-done" />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm },
  button: { flex: 1 },
});
