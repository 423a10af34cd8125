import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Moment } from '@/domain/practice/day-schedule';
import { getMinuteOfDay, isEveryDay, type ReminderInput } from '@/domain/reminders/reminder';
import type { ReminderLink } from '@/domain/reminders/reminder-link';
import { addDays, getWeekday } from '@/domain/time/day-key';
import { getZonedTime } from '@/domain/time/zoned-time';
import { DAILY_SET_NAMES, OCCASION_NAMES, WEEKDAYS } from '@/features/common/names';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useTimeFormatter } from '@/features/common/use-time-formatter';

interface ReminderText {
  readonly formatTiming: (reminder: ReminderInput) => string;
  readonly formatDays: (days: readonly number[]) => string;
  readonly formatLink: (link: ReminderLink) => string;
  readonly formatNextTime: (timestamp: number, moment: Moment) => string;
}

export function useReminderText(): ReminderText {
  const { t } = useLingui();
  const { library } = useServices();
  const { language, formatNumber, getChapterTitle } = useLocalization();
  const formatTime = useTimeFormatter();

  const formatTiming: ReminderText['formatTiming'] = (reminder) => {
    if (!reminder.prayerAnchor) return formatTime(getMinuteOfDay(reminder));
    const { offsetMinutes } = reminder.prayerAnchor;
    const prayer = t(OCCASION_NAMES[reminder.prayerAnchor.prayer]);
    if (offsetMinutes === 0) return t`At ${prayer}`;
    const minuteCount = Math.abs(offsetMinutes);
    const formattedCount = formatNumber(minuteCount);
    const duration = t({
      context: 'offset from a prayer',
      message: plural(minuteCount, {
        one: `${formattedCount} minute`,
        other: `${formattedCount} minutes`,
      }),
    });
    return offsetMinutes < 0 ? t`${duration} before ${prayer}` : t`${duration} after ${prayer}`;
  };

  const formatDays: ReminderText['formatDays'] = (days) => {
    if (isEveryDay(days)) return t`Every day`;
    return WEEKDAYS.filter(({ weekday }) => days.includes(weekday))
      .map(({ name, shortName }) => t(days.length > 2 ? shortName : name))
      .join(language === 'ar' ? '، ' : ', ');
  };

  const formatLink: ReminderText['formatLink'] = ({ chapterId, opensPersonalSet }) => {
    if (opensPersonalSet) return t(DAILY_SET_NAMES.personal);
    const chapter = library.getChapter(chapterId);
    return chapter ? getChapterTitle(chapter) : t`None (opens the Index)`;
  };

  const formatNextTime: ReminderText['formatNextTime'] = (timestamp, { now, timeZone }) => {
    const today = getZonedTime(now, timeZone).day;
    const { day, minuteOfDay } = getZonedTime(timestamp, timeZone);
    const time = formatTime(minuteOfDay);
    if (day === today) return t`Scheduled for today at ${time}`;
    if (day === addDays(today, 1)) return t`Scheduled for tomorrow at ${time}`;
    const weekday = formatDays([getWeekday(day)]);
    if (day >= addDays(today, 7)) return t`Scheduled for next ${weekday} at ${time}`;
    return t`Scheduled for ${weekday} at ${time}`;
  };

  return { formatTiming, formatDays, formatLink, formatNextTime };
}
