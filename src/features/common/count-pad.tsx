import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Ring } from '@/ui/ring';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

import { CountControl } from './count-control';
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
  const isComplete = count >= target;
  const formattedCount = formatNumber(count);
  const formattedTarget = formatNumber(target);
  const targetCaption = t`of ${formattedTarget}`;
  const fontSize = Math.round(ringSize * (formattedCount.length > 3 ? 0.22 : 0.3));
  return (
    <CountControl
      onTap={onTap}
      accessibilityHint={`${formattedCount} ${targetCaption}`}
      readoutStyle={[styles.pad, { minHeight: ringSize + 2 * SPACE.sm }]}
      buttonTestID="count-pad"
    >
      <Ring
        progress={count / target}
        size={ringSize}
        strokeWidth={ringSize > 150 ? 6 : 4}
        style={styles.ring}
      />
      <Text
        variant="title"
        align="center"
        allowFontScaling={false}
        style={{ minWidth: ringSize, fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        testID="count-value"
      >
        {formattedCount}
      </Text>
      <Text
        variant="caption"
        tone={isComplete ? 'accent' : 'muted'}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {isComplete ? t`Completed` : targetCaption}
      </Text>
    </CountControl>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // With no insets, it is centred like its siblings.
  ring: { position: 'absolute', zIndex: -1 },
});
