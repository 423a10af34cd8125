import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prayer } from '@/domain/book/occasion';
import { MAX_OFFSET_MINUTES } from '@/domain/prayer/prayer-settings';
import { OCCASION_NAMES } from '@/features/common/names';
import { useTimeFormatter } from '@/features/common/use-time-formatter';
import { announceMessage } from '@/ui/announce';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

import { useOffsetFormatter } from './use-offset-formatter';

interface OffsetStepperProps {
  readonly prayer: Prayer;
  readonly offsetMinutes: number;
  /** The adjusted time. Null when today has no times. */
  readonly minuteOfDay: number | null;
  readonly onAdjust: (deltaMinutes: number) => void;
}

export function OffsetStepper({
  prayer,
  offsetMinutes,
  minuteOfDay,
  onAdjust,
}: OffsetStepperProps): ReactElement {
  const { t } = useLingui();
  const formatTime = useTimeFormatter();
  const formatOffset = useOffsetFormatter();
  const prayerName = t(OCCASION_NAMES[prayer]);
  const adjustOffset = (deltaMinutes: number): void => {
    onAdjust(deltaMinutes);
    announceMessage(formatOffset(offsetMinutes + deltaMinutes));
  };
  return (
    <View style={styles.row} testID={`offset-${prayer}`}>
      <View style={styles.labels}>
        <Text>{prayerName}</Text>
        <Text variant="caption" tone={offsetMinutes === 0 ? 'muted' : 'accent'}>
          {formatOffset(offsetMinutes)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="Minus"
          tone="accent"
          label={t`Make ${prayerName} a minute earlier`}
          disabled={offsetMinutes <= -MAX_OFFSET_MINUTES}
          onPress={() => adjustOffset(-1)}
        />
        <Text variant="label" align="center" style={styles.time}>
          {minuteOfDay === null ? '–' : formatTime(minuteOfDay)}
        </Text>
        <IconButton
          icon="Plus"
          tone="accent"
          label={t`Make ${prayerName} a minute later`}
          disabled={offsetMinutes >= MAX_OFFSET_MINUTES}
          onPress={() => adjustOffset(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  labels: { flexGrow: 1, flexBasis: 110 },
  controls: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.md },
  time: { minWidth: 68 },
});
