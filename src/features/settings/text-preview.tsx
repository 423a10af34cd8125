import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Passage } from '@/features/common/passage';
import { useServices } from '@/features/common/services-context';
import { Translation } from '@/features/common/translation';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';

// "Subḥānallāhi wa biḥamdih": short enough to stay in view at the largest font size.
const PREVIEW_ITEM_ID = 911;

export function TextPreview(): ReactElement | null {
  const { t } = useLingui();
  const styles = useStyles();
  const item = useServices().library.getItem(PREVIEW_ITEM_ID);
  if (!item) return null;
  return (
    <View role="group" aria-label={t`Preview`} style={styles.preview}>
      <Passage item={item} align="center" />
      <Translation item={item} align="center" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    // Holds all three lines at the default size, so the switches below stay where they were pressed.
    minHeight: 144,
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
