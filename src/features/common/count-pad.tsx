import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';

import { Ring } from '@/ui/ring';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useTapHandlers } from '@/ui/use-tap-handlers';

import { useLocalization } from './use-localization';

interface CountPadProps {
  readonly count: number;
  readonly target: number;
  readonly ringSize: number;
  readonly onTap: () => void;
}

export function CountPad({ count, target, ringSize, onTap }: CountPadProps): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  const countId = useId();
  const captionId = useId();
  const tapHandlers = useTapHandlers(onTap);
  const isComplete = count >= target;
  const formattedCount = formatNumber(count);
  const formattedTarget = formatNumber(target);
  const targetCaption = t`of ${formattedTarget}`;
  const fontSize = Math.round(ringSize * (formattedCount.length > 3 ? 0.22 : 0.3));
  return (
    // The name never changes, so a screen reader stays quiet during counting.
    <Touchable
      aria-label={t`Count one`}
      aria-describedby={`${countId} ${captionId}`}
      accessibilityHint={`${formattedCount} ${targetCaption}`}
      {...tapHandlers}
      pressEffect="fade"
      style={styles.pad}
      testID="count-pad"
    >
      <Ring progress={count / target} size={ringSize} strokeWidth={ringSize > 150 ? 6 : 4}>
        <Text
          id={countId}
          variant="title"
          align="center"
          allowFontScaling={false}
          style={{ minWidth: ringSize, fontSize, lineHeight: Math.round(fontSize * 1.25) }}
          testID="count-value"
        >
          {formattedCount}
        </Text>
        <Text
          id={captionId}
          variant="caption"
          tone={isComplete ? 'accent' : 'muted'}
          align="center"
          maxFontSizeMultiplier={1.15}
        >
          {isComplete ? t`Completed` : targetCaption}
        </Text>
      </Ring>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    userSelect: 'none',
  },
});
