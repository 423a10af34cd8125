import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DAILY_SET_NAMES } from '@/features/common/names';
import { Row } from '@/ui/row';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

export function CollectionLinks(): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.links}>
      <Row
        icon="ListChecks"
        title={i18n._(DAILY_SET_NAMES.personal)}
        onPress={() => router.navigate('/my-set')}
      />
      <Row
        icon="NotebookPen"
        title={t`My supplications`}
        onPress={() => router.navigate('/my-supplications')}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  links: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderColor: colors.rule },
}));
