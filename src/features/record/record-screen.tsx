import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { DayKey } from '@/domain/time/day-key';
import {
  EMPTY_PRACTICE_DAY,
  getMonthKey,
  type PracticeDay,
} from '@/domain/practice/practice-record';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable, useSelector } from '@/features/common/use-observable';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';

import { DayDetails } from './day-details';
import { MonthGrid } from './month-grid';
import { MonthNavigator } from './month-navigator';
import { StatusLegend } from './set-status';
import { TodayCount } from './today-count';

export function RecordScreen(): ReactElement {
  const { t } = useLingui();
  const { record, time } = useServices();
  const months = useObservable(record.months);
  const today = useSelector(time.moment, ({ schedule }) => schedule.day);
  // Null follows today, also when the day turns while the screen is open.
  const [chosenDay, setChosenDay] = useState<DayKey | null>(null);
  const selectedDay = chosenDay ?? today;
  const currentMonth = getMonthKey(today);
  const selectMonth = (month: string): void =>
    setChosenDay(month === currentMonth ? null : `${month}-01`);
  const getPracticeDay = (day: DayKey): PracticeDay =>
    months.get(getMonthKey(day))?.days[day] ?? EMPTY_PRACTICE_DAY;
  // Later months exist when the clock has been set back.
  const monthKeys = [...months.keys(), currentMonth].sort();

  return (
    <Screen
      title={t`Record`}
      actions={
        selectedDay !== today && (
          <Button variant="plain" label={t`Today`} onPress={() => setChosenDay(null)} />
        )
      }
    >
      <Page>
        <TodayCount count={getPracticeDay(today).tapCount} />
        <MonthNavigator
          month={getMonthKey(selectedDay)}
          minMonth={monthKeys.at(0) ?? currentMonth}
          maxMonth={monthKeys.at(-1) ?? currentMonth}
          onChange={selectMonth}
        />
        <MonthGrid
          today={today}
          selectedDay={selectedDay}
          getPracticeDay={getPracticeDay}
          onSelect={setChosenDay}
        />
        <StatusLegend />
        <DayDetails
          day={selectedDay}
          isToday={selectedDay === today}
          practiceDay={getPracticeDay(selectedDay)}
        />
      </Page>
    </Screen>
  );
}
