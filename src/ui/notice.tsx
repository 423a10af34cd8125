import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { PAGE_MARGIN, RADIUS, SPACE } from './tokens';

interface NoticeProps {
  readonly message: string;
  readonly isWarning?: boolean;
  /** Buttons for what to do about it. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

/** A banner inside the page margins. */
export function Notice({
  message,
  isWarning = false,
  children,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.notice, isWarning && styles.warning]} testID={testID}>
      <View style={styles.line}>
        <Icon
          icon={isWarning ? 'TriangleAlert' : 'Info'}
          tone={isWarning ? 'danger' : 'accent'}
          size={20}
        />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    gap: SPACE.sm,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentWash,
  },
  warning: { backgroundColor: colors.dangerWash },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  message: { flex: 1 },
}));
