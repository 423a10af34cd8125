import type { Occasion } from '@/domain/book/occasion';
import { isRequired } from '@/domain/practice/completion';
import { getProgress } from '@/domain/practice/recitation';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { practiceMonthsTable, prayerSettingsTable } from '@/storage/reader-tables';

import { getBookItem } from '../../support/book';
import { createTestServices } from '../../support/test-services';

/** On 8 January 2027: Fajr 06:02, Dhuhr 12:08, Asr 13:53, Maghrib 16:10, Isha 18:06. */
export const LONDON: PrayerSettings = {
  location: { latitude: 51.5072, longitude: -0.1276, timeZone: 'Europe/London', name: null },
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
  offsetMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
};

export async function createPracticeHarness() {
  const testServices = await createTestServices();
  const { services, ports, store } = testServices;
  const { practice, counting } = services;

  const getStep = (itemId: number, occasion?: Occasion) => {
    const item = getBookItem(itemId);
    return practice.getItemStep(item, occasion ?? practice.preselectOccasion(item.chapterId, item));
  };
  const getRecitation = (chapterId: number, occasion: Occasion | null = null) =>
    practice.getChapterRecitation({ chapterId, occasion });

  return {
    ...testServices,
    getStep,
    getRecitation,
    /** London is on UTC in January. */
    setTime: (time: string, dayOfMonth = '08') =>
      ports.clock.setTime(`2027-01-${dayOfMonth}T${time}:00Z`),
    setLocation: () => store.write((transaction) => transaction.put(prayerSettingsTable, LONDON)),
    getCount: (itemId: number, occasion?: Occasion) =>
      getProgress([getStep(itemId, occasion)], practice.state.get()).counts.get(itemId),
    getChapterProgress: (chapterId: number, occasion?: Occasion) =>
      getProgress(getRecitation(chapterId, occasion).steps, practice.state.get()),
    getRecordedDay: (day = '2027-01-08') => store.get(practiceMonthsTable, '2027-01')?.days[day],

    async tapItem(itemId: number, tapCount = 1, occasion?: Occasion) {
      const step = getStep(itemId, occasion);
      await Promise.all(Array.from({ length: tapCount }, () => counting.addTap(step)));
    },

    async completeSet(chapterId: number, occasion?: Occasion) {
      const { steps } = getRecitation(chapterId, occasion);
      for (const step of steps.filter(({ item }) => isRequired(item))) {
        await Promise.all(
          Array.from({ length: step.item.repeat }, () =>
            counting.addTap(step, { steps, stopsAtTarget: true }),
          ),
        );
      }
    },
  };
}

export type PracticeHarness = Awaited<ReturnType<typeof createPracticeHarness>>;
