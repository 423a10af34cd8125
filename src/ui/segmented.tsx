import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles, type TextLanguage } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly language?: TextLanguage;
  /** Shown below the label. */
  readonly illustration?: ReactNode;
}

interface SegmentedProps<Value> extends Pick<TouchableProps, 'selectsOnFocus'> {
  /** The group's accessible name. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  selectsOnFocus,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            selectsOnFocus={selectsOnFocus}
            pressEffect="fade"
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'accent' : 'muted'}
              align="center"
              language={option.language}
            >
              {option.label}
            </Text>
            {option.illustration}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.wash,
  },
  option: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
