import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAnchoredMinute } from '@/domain/reminders/reminder-draft';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { useTimeFormatter } from '@/features/common/use-time-formatter';
import { FieldError } from '@/ui/field-error';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { TimePicker } from '@/ui/time-picker';
import { MIN_TARGET_SIZE, SPACE } from '@/ui/tokens';

import { PrayerAnchorFields } from './prayer-anchor-fields';
import type { ReminderFormState } from './use-reminder-form';

export function TimingFields({ form }: { readonly form: ReminderFormState }): ReactElement {
  const { t } = useLingui();
  const services = useServices();
  const formatTime = useTimeFormatter();
  const moment = useObservable(services.time.moment);
  const prayerSettings = useObservable(services.prayer.settings);
  const { draft, updateDraft, getFieldError } = form;
  const followsPrayer = draft.timing === 'prayer';
  const needsFallback = followsPrayer && !moment.schedule.hasPrayerTimes;
  const anchoredMinute = getAnchoredMinute(draft, moment);
  const time = anchoredMinute === null ? null : formatTime(anchoredMinute);
  return (
    <View style={styles.fields}>
      <Segmented
        label={t`When`}
        options={[
          { value: 'clock', label: t`By the clock` },
          { value: 'prayer', label: t`By a prayer` },
        ]}
        value={draft.timing}
        onChange={(timing) => updateDraft({ timing })}
      />
      {followsPrayer && <PrayerAnchorFields form={form} />}
      {time !== null && <Text variant="caption" tone="muted">{t`Today that is ${time}.`}</Text>}
      {needsFallback && (
        <Text variant="caption" tone="muted">
          {prayerSettings
            ? t`Prayer times cannot be calculated for your place today. On such days it arrives at this time:`
            : t`Until you set your place under Prayer times, it arrives at this time:`}
        </Text>
      )}
      {(!followsPrayer || needsFallback) && (
        <>
          <View style={styles.timeRow}>
            <Text variant="label" tone="muted" aria-hidden style={styles.timeLabel}>
              {t`Time`}
            </Text>
            <TimePicker
              label={t`Time`}
              minuteOfDay={draft.minuteOfDay}
              onChange={(minuteOfDay) => updateDraft({ minuteOfDay })}
              formatTime={formatTime}
              is24Hour={services.device.uses24HourClock()}
            />
          </View>
          <FieldError message={getFieldError('minuteOfDay')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  timeRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  timeLabel: { flexGrow: 1 },
});
