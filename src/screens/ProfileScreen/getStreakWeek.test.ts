import {getStreakWeek} from './getStreakWeek';

const THURSDAY = new Date(2027, 0, 14, 9);
const SUNDAY = new Date(2027, 0, 17, 23, 30);
const MONDAY = new Date(2027, 0, 18, 0, 10);

test.each([
  ['that includes today', 3, '2027-01-14', THURSDAY, '-xxx---'],
  ['that ended yesterday', 2, '2027-01-13', THURSDAY, '-xx----'],
  ['from an earlier week', 30, '2027-01-14', THURSDAY, 'xxxx---'],
  ['that was missed', 0, '2027-01-11', THURSDAY, '-------'],
  ['that never started', 0, null, THURSDAY, '-------'],
  ['on a Sunday', 2, '2027-01-17', SUNDAY, '-----xx'],
  ['on a Monday before any action', 5, '2027-01-17', MONDAY, '-------'],
])(
  'the week marks the days of a streak %s',
  (_case, streakCurrent, lastActiveDay, now, expected) => {
    const days = getStreakWeek({streakCurrent, lastActiveDay}, now);

    expect(days.map(day => (day.isInStreak ? 'x' : '-')).join('')).toBe(
      expected,
    );
  },
);

test('Sunday is the last day of the week', () => {
  const days = getStreakWeek({streakCurrent: 0, lastActiveDay: null}, SUNDAY);

  expect(days.findIndex(day => day.isToday)).toBe(6);
});
