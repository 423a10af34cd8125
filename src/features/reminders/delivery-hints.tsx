import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/features/common/services-context';
import { useObservable, useSelector } from '@/features/common/use-observable';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { showToast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';

/** What can keep a reminder from arriving on time, each with its remedy. */
export function DeliveryHints(): ReactElement {
  const { t } = useLingui();
  const { reminders, reminderSync, time } = useServices();
  const enabledReminders = useObservable(reminders.all).filter(({ enabled }) => enabled);
  const hasFailure = useSelector(reminderSync.report, (report) =>
    Boolean(report?.failedIds.length),
  );
  const hasPrayerTimes = useSelector(time.moment, ({ schedule }) => schedule.hasPrayerTimes);
  const { deliversWhileClosed, openExactAlarmSettings } = reminders.notifier;

  const allowExactAlarms = (): void => {
    openExactAlarmSettings?.().then(
      // An alarm stays inexact until it is scheduled again.
      () => reminderSync.rearmAlarms(),
      () => {
        const message = t`Open your phone’s Settings, find this app, and allow “Alarms & reminders”.`;
        showToast({ message, isError: true });
      },
    );
  };
  return (
    <View style={{ marginTop: SPACE.lg }}>
      {hasFailure && (
        <Row
          icon="RotateCw"
          title={t`Schedule the reminders again`}
          accessory={null}
          onPress={() => void reminderSync.sync()}
        />
      )}
      {!hasPrayerTimes && enabledReminders.some(({ prayerAnchor }) => prayerAnchor) && (
        <Row
          icon="MapPin"
          title={t`No prayer times for today`}
          description={t`Reminders that follow a prayer arrive at a fixed time instead. Check your place.`}
          onPress={() => router.push('/prayer-times')}
        />
      )}
      {openExactAlarmSettings && enabledReminders.length > 0 && (
        <Row
          icon="AlarmClock"
          title={t`Get reminders on time`}
          description={t`Android can delay them by up to an hour unless “Alarms & reminders” is allowed.`}
          onPress={allowExactAlarms}
        />
      )}
      {!deliversWhileClosed && (
        <Notice message={t`In a browser, reminders arrive only while the app is open.`} />
      )}
    </View>
  );
}
