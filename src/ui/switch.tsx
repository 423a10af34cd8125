import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, type RowProps } from './row';
import { createStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

interface SwitchState {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly testID?: string;
}

// Drawn here because the system switch takes its direction from I18nManager, not from the layout.
function SwitchTrack({ value }: Pick<SwitchState, 'value'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

export function Switch({
  label,
  value,
  onChange,
  testID,
}: SwitchState & { readonly label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      pressEffect="fade"
      style={styles.target}
      testID={testID}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...props
}: SwitchState & Omit<RowProps, 'onPress' | 'accessory' | 'style'>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<SwitchTrack value={value} />}
      style={hasLargeText && styles.wrappedRow}
    />
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  wrappedRow: { flexWrap: 'wrap', rowGap: SPACE.xs },
  track: {
    width: 48,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: {
    justifyContent: 'flex-end',
    backgroundColor: colors.accentFill,
    borderColor: colors.accent,
  },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccentFill },
}));
