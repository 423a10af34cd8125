import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { type DayKey, getWeekday, parseDay } from '@/domain/time/day-key';

import { WEEKDAYS } from './names';
import { useLocalization } from './use-localization';

const MONTH_NAMES = [
  msg`January`,
  msg`February`,
  msg`March`,
  msg`April`,
  msg`May`,
  msg`June`,
  msg`July`,
  msg`August`,
  msg`September`,
  msg`October`,
  msg`November`,
  msg`December`,
];

interface DateFormatter {
  /** For example, "Friday 8 January". */
  readonly formatDay: (day: DayKey) => string;
  /** For example, "8 January 2027". */
  readonly formatDate: (day: DayKey) => string;
  /** Formats YYYY-MM. For example, "January 2027". */
  readonly formatMonth: (month: string) => string;
}

/** Does not use `Intl`, whose Arabic calendar and digits differ between systems. */
export function useDateFormatter(): DateFormatter {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  const translateName = (name: MessageDescriptor | undefined): string => (name ? t(name) : '');
  const getMonthName = (day: DayKey): string => translateName(MONTH_NAMES[parseDay(day).month - 1]);
  return {
    formatDay(day) {
      const weekdayName = translateName(WEEKDAYS[getWeekday(day) - 1]?.name);
      const dayOfMonth = formatNumber(parseDay(day).dayOfMonth);
      const monthName = getMonthName(day);
      return `${weekdayName} ${dayOfMonth} ${monthName}`;
    },
    formatDate(day) {
      const { dayOfMonth, year } = parseDay(day);
      return formatNumber(`${dayOfMonth} ${getMonthName(day)} ${year}`);
    },
    formatMonth(month) {
      const firstDay = `${month}-01`;
      return `${getMonthName(firstDay)} ${formatNumber(parseDay(firstDay).year)}`;
    },
  };
}
