import type { ReactElement } from 'react';

import type { Item } from '@/domain/book/item';
import { Icon } from '@/ui/icon';
import { Ring } from '@/ui/ring';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/ui/tokens';

import { CountControl } from './count-control';

interface CountButtonProps {
  readonly item: Item;
  readonly count: number;
  /** What is left, or that it is done. */
  readonly status: string;
  readonly onPress: () => void;
}

export function CountButton({ item, count, status, onPress }: CountButtonProps): ReactElement {
  const styles = useStyles();
  const isComplete = count >= item.repeat;
  return (
    <CountControl
      onTap={onPress}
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
  button: {
    flexGrow: 1,
    minWidth: 120,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  complete: { borderColor: colors.accentWash, backgroundColor: colors.accentWash },
}));
