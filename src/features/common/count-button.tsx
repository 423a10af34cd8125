import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Step } from '@/domain/practice/recitation';
import { Icon } from '@/ui/icon';
import { Ring } from '@/ui/ring';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/ui/tokens';

import { CountControl } from './count-control';
import { useCountStatus } from './use-count-status';

interface CountButtonProps {
  readonly step: Step;
  readonly onPress: () => void;
}

export function CountButton({ step, onPress }: CountButtonProps): ReactElement {
  const { item } = step;
  const styles = useStyles();
  const { count, status } = useCountStatus(step);
  const isComplete = count >= item.repeat;
  return (
    <CountControl
      onTap={onPress}
      style={styles.control}
      readoutStyle={[styles.button, isComplete && styles.complete]}
      testID={`count-${item.id}`}
    >
      {isComplete ? (
        <Icon icon="Check" tone="accent" />
      ) : (
        <Ring progress={count / item.repeat} size={22} strokeWidth={3} />
      )}
      <Text variant="label" tone="accent">
        {status}
      </Text>
    </CountControl>
  );
}

const useStyles = createStyles((colors) => ({
  control: { minWidth: 120, minHeight: MIN_TARGET_SIZE },
  button: {
    // Otherwise a browser lays out the whole chapter again after each tap.
    ...Platform.select({
      web: { position: 'absolute', inset: 0, contain: 'size layout' } as const,
    }),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  complete: { borderColor: colors.accentWash, backgroundColor: colors.accentWash },
}));
