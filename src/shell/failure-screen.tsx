import { useLingui } from '@lingui/react';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { APP_NAME } from '@/features/common/names';
import { EmptyState } from '@/ui/empty-state';
import { Ornament } from '@/ui/ornament';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

/** Needs no router and no services, since either may be what has failed. */
export function FailureScreen(props: Partial<ComponentProps<typeof EmptyState>>): ReactElement {
  const { i18n } = useLingui();
  return (
    <Page role="main" contentContainerStyle={styles.page}>
      <Text variant="title" align="center" role="heading" aria-level={1}>
        {i18n._(APP_NAME)}
      </Text>
      <Ornament />
      <EmptyState icon="TriangleAlert" {...props} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.sm, paddingTop: 88, paddingBottom: 88 },
});
