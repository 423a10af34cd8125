import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { isHighLatitude } from '@/domain/prayer/prayer-times';
import { createTimetable, hasTimeZoneMismatch } from '@/domain/prayer/timetable';
import { detectLanguage } from '@/domain/text/script';
import { useServices } from '@/features/common/services-context';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { useLocalization } from '@/features/common/use-localization';
import { useObservable } from '@/features/common/use-observable';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Ornament } from '@/ui/ornament';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { openLocationScreen } from './navigation';
import { TimeList } from './time-list';

const FALLBACK_MESSAGES = {
  polar: msg`Prayer times cannot be calculated for today, because the sun barely rises or sets here. The daily remembrances follow fixed clock hours instead. For the prayers, ask your mosque.`,
  offsetsOutOfOrder: msg`Your adjustments put today’s times out of order, so the daily remembrances follow fixed clock hours. Reduce the adjustments to see the times again.`,
};

export function TodaySection({ settings }: { readonly settings: PrayerSettings }): ReactElement {
  const { t } = useLingui();
  const { language } = useLocalization();
  const { formatDay } = useDateFormatter();
  const { now, timeZone } = useObservable(useServices().time.moment);
  const { location } = settings;
  const timetable = createTimetable(now, settings);
  const locationName = location.name?.[language] ?? t`Your saved location`;
  return (
    <View>
      {hasTimeZoneMismatch(location, now, timeZone) && (
        <Notice
          message={t`Your device is in a different time zone from this place. Times are shown by the place’s own clock.`}
          testID="time-zone-notice"
        >
          <Button variant="secondary" label={t`Update place`} onPress={openLocationScreen} />
        </Notice>
      )}
      <View style={styles.header}>
        <Text
          variant="title"
          align="center"
          language={detectLanguage(locationName, language)}
          role="heading"
          aria-level={2}
        >
          {locationName}
        </Text>
        <Text tone="muted" align="center">
          {formatDay(timetable.day)}
        </Text>
        <Ornament />
      </View>
      {timetable.status === 'available' ? (
        <>
          <TimeList timetable={timetable} timeZone={location.timeZone} />
          <Text variant="caption" tone="muted" style={styles.footnote}>
            {isHighLatitude(location)
              ? t`At this latitude Fajr and Isha are partly estimated. Compare them with your mosque’s timetable.`
              : t`Calculated times can differ from your mosque’s timetable.`}
          </Text>
        </>
      ) : (
        <Notice message={t(FALLBACK_MESSAGES[timetable.status])} testID="fallback-notice" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.md },
  footnote: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.md },
});
