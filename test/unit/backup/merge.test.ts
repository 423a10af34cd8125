import fc from 'fast-check';

import type { ReaderData } from '@/domain/backup/backup';
import { mergeReaderData } from '@/domain/backup/merge-reader-data';
import { getSessionKey, INITIAL_FREE_SESSION } from '@/domain/counting/counter-session';

import {
  EMPTY_READER_DATA,
  SAMPLE_CUSTOM_ITEM,
  SAMPLE_READER_DATA,
  SAMPLE_REMINDER,
} from '../../support/sample-reader-data';
import { arbitraryReaderData } from './arbitrary-reader-data';

function mergeParts(local: Partial<ReaderData>, backup: Partial<ReaderData>) {
  return mergeReaderData({ ...EMPTY_READER_DATA, ...local }, { ...EMPTY_READER_DATA, ...backup });
}

function assertForAnyMerge(
  check: (data: Record<'local' | 'backup' | 'merged', ReaderData>) => void,
) {
  fc.assert(
    fc.property(arbitraryReaderData, arbitraryReaderData, (local, backup) =>
      check({ local, backup, merged: mergeReaderData(local, backup) }),
    ),
    { numRuns: 300 },
  );
}

test('merging twice equals merging once', () => {
  assertForAnyMerge(({ backup, merged }) => {
    expect(mergeReaderData(merged, backup)).toEqual(merged);
  });
});

test('merging a backup into its own source changes nothing', () => {
  assertForAnyMerge(({ local }) => expect(mergeReaderData(local, local)).toEqual(local));
});

test.each(['customItems', 'favourites', 'personalSet', 'pinnedChapters', 'reminders'] as const)(
  'every local row of %s stays unchanged',
  (name) => {
    assertForAnyMerge(({ local, merged }) => {
      expect(merged[name]).toEqual(expect.arrayContaining([...local[name]]));
    });
  },
);

test('every wording of a custom item survives under an id of its own', () => {
  assertForAnyMerge(({ local, backup, merged }) => {
    const storedItems = [...new Map(merged.customItems.map((item) => [item.id, item])).values()];
    for (const { text, title, source } of [...local.customItems, ...backup.customItems]) {
      expect(storedItems).toContainEqual(expect.objectContaining({ text, title, source }));
    }
  });
});

test('no count on the device, and no item count in the backup, is lowered', () => {
  assertForAnyMerge(({ local, backup, merged }) => {
    const counts = new Map(merged.counterSessions.map((row) => [getSessionKey(row), row.count]));
    const backupItemSessions = backup.counterSessions.filter(({ itemId }) => itemId !== null);
    for (const session of [...local.counterSessions, ...backupItemSessions]) {
      expect(counts.get(getSessionKey(session))).toBeGreaterThanOrEqual(session.count);
    }
  });
});

test('a custom item edited on both sides becomes two, and the local one keeps its id', () => {
  const localItem = { ...SAMPLE_CUSTOM_ITEM, text: 'local edit' };
  const backupItem = { ...SAMPLE_CUSTOM_ITEM, text: 'other edit' };

  const merged = mergeParts({ customItems: [localItem] }, { customItems: [backupItem] });

  expect(merged.customItems).toEqual([localItem, { ...backupItem, id: localItem.id + 1 }]);
});

test('a custom item that differs only in its count is not duplicated', () => {
  const backupItem = { ...SAMPLE_CUSTOM_ITEM, repeat: 99 };

  const merged = mergeParts({ customItems: [SAMPLE_CUSTOM_ITEM] }, { customItems: [backupItem] });

  expect(merged.customItems).toEqual([SAMPLE_CUSTOM_ITEM]);
});

test('a reminder that was created again under another id is not duplicated', () => {
  const recreatedReminder = { ...SAMPLE_REMINDER, id: 'r_2', createdAt: 2 };

  const merged = mergeParts({ reminders: [recreatedReminder] }, { reminders: [SAMPLE_REMINDER] });

  expect(merged.reminders).toEqual([recreatedReminder]);
});

test('new entries of the personal set follow the local ones, in their own order', () => {
  const createEntries = (...itemIds: number[]) =>
    itemIds.map((itemId, position) => ({ itemId, position, repeat: 1 }));

  const { personalSet } = mergeParts(
    { personalSet: createEntries(911, 751) },
    { personalSet: createEntries(761, 751, 11) },
  );

  const orderedEntries = personalSet.toSorted((a, b) => a.position - b.position);
  expect(orderedEntries.map(({ itemId }) => itemId)).toEqual([911, 751, 761, 11]);
});

test('settings in the backup apply, and the others stay', () => {
  const merged = mergeParts(
    { settings: { fontSize: 20, theme: 'dark' } },
    { settings: { fontSize: 40 } },
  );

  expect(merged.settings).toEqual({ fontSize: 40, theme: 'dark' });
});

test('local prayer settings stay', () => {
  const prayerSettings = { ...SAMPLE_READER_DATA.prayerSettings!, method: 'Karachi' as const };

  expect(mergeParts({ prayerSettings }, SAMPLE_READER_DATA).prayerSettings).toBe(prayerSettings);
});

test.each([
  { localCount: 0, expected: { count: 50, target: 100 } },
  { localCount: 1, expected: { count: 1, target: 33 } },
])(
  'a free counter at $localCount is $expected.count after a restore',
  ({ localCount, expected }) => {
    const merged = mergeParts(
      { counterSessions: [{ ...INITIAL_FREE_SESSION, count: localCount, updatedAt: 9 }] },
      { counterSessions: [{ ...INITIAL_FREE_SESSION, count: 50, target: 100 }] },
    );

    expect(merged.counterSessions).toMatchObject([expected]);
  },
);

test('the later recitation position wins from either side', () => {
  const earlier = { recitationKey: 'personal', itemId: 11, day: '2027-01-08', updatedAt: 1 };
  const earlierData = { recitationPositions: [earlier] };
  const laterData = { recitationPositions: [{ ...earlier, itemId: 751, updatedAt: 2 }] };

  expect(mergeParts(earlierData, laterData)).toMatchObject(laterData);
  expect(mergeParts(laterData, earlierData)).toMatchObject(laterData);
});

test('a day takes the higher tap count and the better status of each set', () => {
  const day = '2027-01-08';

  const merged = mergeParts(
    { practiceDays: [{ day, tapCount: 10, sets: { morning: 'completed', evening: 'begun' } }] },
    {
      practiceDays: [
        { day, tapCount: 30, sets: { morning: 'begun', evening: 'completed', sleep: 'begun' } },
      ],
    },
  );

  expect(merged.practiceDays).toEqual([
    { day, tapCount: 30, sets: { morning: 'completed', evening: 'completed', sleep: 'begun' } },
  ]);
});
