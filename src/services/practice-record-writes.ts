import {
  EMPTY_PRACTICE_DAY,
  getMonthKey,
  type PracticeDay,
} from '@/domain/practice/practice-record';
import type { DayKey } from '@/domain/time/day-key';
import { practiceMonthsTable } from '@/storage/reader-tables';
import type { Transaction } from '@/storage/transaction';

export function updatePracticeDay(
  transaction: Transaction,
  day: DayKey,
  update: (practiceDay: PracticeDay) => PracticeDay,
): void {
  const month = getMonthKey(day);
  const days = transaction.get(practiceMonthsTable, month)?.days ?? {};
  transaction.put(practiceMonthsTable, {
    month,
    days: { ...days, [day]: update(days[day] ?? EMPTY_PRACTICE_DAY) },
  });
}
