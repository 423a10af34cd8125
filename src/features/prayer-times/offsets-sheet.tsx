import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/domain/book/occasion';
import { NO_OFFSETS, type PrayerSettings } from '@/domain/prayer/prayer-settings';
import { createTimetable } from '@/domain/prayer/timetable';
import { getZonedTime } from '@/domain/time/zoned-time';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { SAVE_FAILURE_MESSAGE } from '@/features/common/use-save-failure-handler';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { OffsetStepper } from './offset-stepper';

interface OffsetsSheetProps {
  readonly settings: PrayerSettings;
  readonly onClose: () => void;
}

export function OffsetsSheet({ settings, onClose }: OffsetsSheetProps): ReactElement {
  const { t } = useLingui();
  const { prayer, time } = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const timetable = createTimetable(useObservable(time.moment).now, settings);
  const times = timetable.status === 'available' ? timetable.times : null;
  const trackWrite = (write: Promise<void>): void => {
    setHasSaveFailed(false);
    write.catch((error: unknown) => {
      console.error(error);
      setHasSaveFailed(true);
    });
  };
  return (
    <Sheet title={t`Adjust times`} onClose={onClose}>
      <View style={styles.content}>
        <Text
          variant="caption"
          tone="muted"
        >{t`Move a prayer by a few minutes to match your mosque.`}</Text>
        {PRAYERS.map((name) => (
          <OffsetStepper
            key={name}
            prayer={name}
            offsetMinutes={settings.offsetMinutes[name]}
            minuteOfDay={times && getZonedTime(times[name], settings.location.timeZone).minuteOfDay}
            onAdjust={(deltaMinutes) => trackWrite(prayer.adjustOffset(name, deltaMinutes))}
          />
        ))}
        {timetable.status === 'offsetsOutOfOrder' && (
          <FieldError message={t`These adjustments put today’s times out of order.`} />
        )}
        {hasSaveFailed && <FieldError message={t(SAVE_FAILURE_MESSAGE)} />}
        <Button
          variant="secondary"
          label={t`Clear adjustments`}
          disabled={PRAYERS.every((name) => settings.offsetMinutes[name] === 0)}
          onPress={() => trackWrite(prayer.updateSettings({ offsetMinutes: NO_OFFSETS }))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
});
