import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';
import { SPACE } from './tokens';

const STAR_SIZE = 9;

/** A printer's divider: an eight-pointed star between two short rules. */
export function Ornament(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ornament}>
      <View style={styles.rule} />
      <View>
        <View style={styles.square} />
        <View style={[styles.square, styles.rotated]} />
      </View>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ornament: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  rule: { width: 44, height: 1, backgroundColor: colors.rule },
  square: { width: STAR_SIZE, height: STAR_SIZE, borderWidth: 1, borderColor: colors.outline },
  rotated: { position: 'absolute', transform: [{ rotate: '45deg' }] },
}));
