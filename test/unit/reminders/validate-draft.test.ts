import { createMoment } from '@/domain/practice/day-schedule';
import { createDraft, type ReminderDraft } from '@/domain/reminders/reminder-draft';
import { validateDraft } from '@/domain/reminders/validate-draft';
import { MINUTE_MS } from '@/domain/time/day-key';

import { createReminderInput, LONDON_SETTINGS } from '../../support/reminders';

const moment = createMoment(Date.parse('2027-01-08T08:00Z'), 'Europe/London', LONDON_SETTINGS);

function validateChanges(changes: Partial<ReminderDraft>) {
  return validateDraft({ ...createDraft(createReminderInput(), String), ...changes }, moment);
}

test('an unchanged draft gives back its reminder', () => {
  expect(validateChanges({})).toEqual({ isValid: true, input: createReminderInput() });
});

test.each<[string, Partial<ReminderDraft>, string]>([
  ['an empty label', { label: '' }, 'label'],
  ['a label of spaces and direction marks', { label: ' \u200F ' }, 'label'],
  ['a label of 41 characters', { label: 'x'.repeat(41) }, 'label'],
  ['no days', { days: [] }, 'days'],
  ['an incomplete time', { minuteOfDay: null }, 'minuteOfDay'],
  ['an empty offset', { timing: 'prayer', offsetText: '' }, 'offsetMinutes'],
  ['a fractional offset', { timing: 'prayer', offsetText: '1.5' }, 'offsetMinutes'],
  ['an offset of 241 minutes', { timing: 'prayer', offsetText: '241' }, 'offsetMinutes'],
])('rejects %s', (_, changes, expectedField) => {
  expect(validateChanges(changes)).toEqual({ isValid: false, invalidFields: [expectedField] });
});

test('reports every invalid field at once', () => {
  expect(validateChanges({ label: '', days: [] })).toMatchObject({
    invalidFields: expect.arrayContaining(['label', 'days']),
  });
});

test.each(['x', 'ذ', '🌙'])('accepts and trims a label of 40 × %s', (character) => {
  const label = character.repeat(40);
  expect(validateChanges({ label: ` ${label} ` })).toMatchObject({ input: { label } });
});

test('ignores the offset of a reminder by the clock', () => {
  expect(validateChanges({ offsetText: 'soon' })).toMatchObject({ input: { prayerAnchor: null } });
});

test.each(['15', '١٥', ' ۱۵ '])('reads %j minutes before a prayer as -15', (offsetText) => {
  expect(
    validateChanges({ timing: 'prayer', offsetDirection: 'before', offsetText }),
  ).toMatchObject({
    input: { prayerAnchor: { offsetMinutes: -15 } },
  });
});

test("stores today's time as the fallback of a reminder that follows a prayer", () => {
  const expected = new Date(moment.schedule.prayerStarts.asr + 20 * MINUTE_MS);
  expect(validateChanges({ timing: 'prayer', prayer: 'asr', offsetText: '20' })).toMatchObject({
    input: { hour: expected.getUTCHours(), minute: expected.getUTCMinutes() },
  });
});
