import { counterSessionsTable } from '@/storage/reader-tables';

import { createPracticeHarness, type PracticeHarness } from './practice-harness';

let harness: PracticeHarness;
beforeEach(async () => {
  harness = await createPracticeHarness();
});

const tapFreeCounter = (tapCount: number) =>
  Promise.all(Array.from({ length: tapCount }, () => harness.services.freeCounter.addTap()));

describe('the free counter', () => {
  test('stores 100 unawaited taps and completes once', async () => {
    await tapFreeCounter(100);

    expect(harness.restartServices().freeCounter.session.get().count).toBe(100);
    expect(harness.ports.feedback.vibrationPulses).toEqual([1]);
  });

  test('sets completedAt at the target and keeps it afterwards', async () => {
    await tapFreeCounter(33);
    const completedAt = harness.ports.clock.now;
    harness.setTime('09:00');

    await tapFreeCounter(1);

    expect(harness.services.freeCounter.session.get()).toMatchObject({ count: 34, completedAt });
  });

  test('completes silently when the target is lowered below the count', async () => {
    const { freeCounter } = harness.services;
    await freeCounter.setTarget(100);
    await tapFreeCounter(50);

    await freeCounter.setTarget(33);

    expect(freeCounter.session.get().completedAt).not.toBeNull();
    expect(harness.ports.feedback.vibrationPulses).toEqual([]);
  });

  test('vibrates at a target that was raised again', async () => {
    const { freeCounter } = harness.services;
    await freeCounter.setTarget(100);
    await tapFreeCounter(50);
    await freeCounter.setTarget(33);
    await freeCounter.setTarget(60);

    await tapFreeCounter(10);

    expect(harness.ports.feedback.vibrationPulses).toEqual([1]);
  });

  test('still clicks after a completion and a change of target', async () => {
    await harness.services.settings.updateSettings({ tapSound: true });
    await tapFreeCounter(33);
    await harness.services.freeCounter.setTarget(100);

    await tapFreeCounter(1);

    expect(harness.ports.feedback.soundCount).toBe(34);
  });

  test('keeps its count on the next day', async () => {
    await tapFreeCounter(5);
    harness.setTime('08:00', '09');

    expect(harness.restartServices().freeCounter.session.get().count).toBe(5);
  });

  test('a reset clears the count and completedAt', async () => {
    await tapFreeCounter(33);

    await harness.services.freeCounter.resetCount();

    expect(harness.services.freeCounter.session.get()).toMatchObject({
      count: 0,
      completedAt: null,
    });
  });

  test('taking back stops at zero', async () => {
    await harness.services.freeCounter.undoTap();

    expect(harness.services.freeCounter.session.get().count).toBe(0);
  });
});

describe('feedback', () => {
  test('a tap is silent and still by default', async () => {
    await tapFreeCounter(1);

    expect(harness.ports.feedback).toMatchObject({
      vibrationPulses: [],
      tickCount: 0,
      soundCount: 0,
    });
  });

  test('the tick accompanies every tap but the completing one', async () => {
    await harness.services.settings.updateSettings({ tapTick: true });

    await tapFreeCounter(33);

    expect(harness.ports.feedback).toMatchObject({ vibrationPulses: [1], tickCount: 32 });
  });

  test('a tap that fails to save gives none', async () => {
    jest.spyOn(harness.connection, 'commit').mockRejectedValueOnce(new Error('disk full'));

    await expect(harness.tapItem(11)).rejects.toThrow('disk full');

    expect(harness.ports.feedback.vibrationPulses).toEqual([]);
  });
});

describe('a set is complete', () => {
  test('without its optional items', async () => {
    await harness.completeSet(28);

    expect(harness.getCount(1101)).toBe(0);
    expect(harness.getChapterProgress(28).isComplete).toBe(true);
  });

  test('with one of its alternatives', async () => {
    await harness.tapItem(281);

    expect(harness.getChapterProgress(16).isComplete).toBe(true);
  });

  test('not with only one part of an alternative', async () => {
    await harness.tapItem(311, 3);

    expect(harness.getChapterProgress(16).isComplete).toBe(false);
  });

  test('with either form when both are conditional', async () => {
    await harness.tapItem(2182);

    expect(harness.getChapterProgress(106).isComplete).toBe(true);
  });
});

describe('the practice record', () => {
  test('counts item taps and free taps', async () => {
    await harness.tapItem(911, 4);
    await tapFreeCounter(3);

    expect(harness.getRecordedDay()).toEqual({ tapCount: 7, sets: { morning: 'begun' } });
  });

  describe('with only entry 96 left of the morning', () => {
    beforeEach(async () => {
      await harness.completeSet(27, 'morning');
      await harness.services.counting.undoTap(harness.getStep(961, 'morning'));
      await harness.tapItem(961, 1, 'evening');
    });

    test('completes the morning when the entry is finished in the evening view', () => {
      expect(harness.getRecordedDay()!.sets).toEqual({ morning: 'completed' });
    });

    test('reopens the morning when that tap is taken back', async () => {
      await harness.services.counting.undoTap(harness.getStep(961, 'evening'));

      expect(harness.getRecordedDay()!.sets).toEqual({ morning: 'begun' });
    });
  });

  test('forgets a tap that was taken back', async () => {
    await harness.tapItem(911);

    await harness.services.counting.undoTap(harness.getStep(911));

    expect(harness.getRecordedDay()).toEqual({ tapCount: 0, sets: {} });
  });

  test('keeps a set completed when it is started again', async () => {
    await harness.completeSet(1);

    await harness.services.counting.restartRecitation(harness.getRecitation(1));
    await harness.tapItem(11);

    expect(harness.getRecordedDay()?.sets).toEqual({ waking: 'completed' });
  });

  test('credits a set finished after the turn to the day that it began', async () => {
    harness.setTime('02:50', '09');
    await harness.tapItem(991);
    harness.setTime('03:10', '09');

    await harness.completeSet(28);

    expect(harness.getRecordedDay('2027-01-08')?.sets).toEqual({ sleep: 'completed' });
    expect(harness.getRecordedDay('2027-01-09')?.sets).toEqual({});
  });
});

test('only the counts of the latest days are retained', async () => {
  await tapFreeCounter(1);
  for (const dayOfMonth of ['01', '02', '03', '04', '05']) {
    harness.setTime('08:00', dayOfMonth);
    await harness.tapItem(11);
  }
  harness.setTime('08:00', '30');

  await harness.services.counting.removeOutdatedSessions();

  const days = harness.store.getAll(counterSessionsTable).map(({ day }) => day);
  expect(days).toEqual([null, '2027-01-03', '2027-01-04', '2027-01-05']);
});
