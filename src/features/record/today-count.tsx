import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/features/common/use-localization';
import { Ornament } from '@/ui/ornament';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

export function TodayCount({ count }: { readonly count: number }): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  return (
    <View style={styles.container}>
      <View accessible>
        <Text variant="caption" tone="muted" align="center">{t`Counted today`}</Text>
        <Text variant="title" tone="accent" align="center" testID="today-count">
          {formatNumber(count)}
        </Text>
      </View>
      <Ornament />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.xs },
});
