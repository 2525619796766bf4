import {buildProfile} from '../../test/support/fixtures';
import {getProgressGain} from './getProgressGain';

const previous = buildProfile({
  xp: 90,
  streakCurrent: 3,
  lastActiveDay: '2027-03-28',
});

test('a gain is the difference in XP', () => {
  expect(getProgressGain(previous, {...previous, xp: 92})).toEqual({
    points: 2,
    streakDayCount: null,
    newRank: null,
  });
});

test.each([90, 80])('a change from 90 to %d XP is no gain', xp => {
  expect(getProgressGain(previous, {...previous, xp})).toBeNull();
});

test('the first gain of a day carries the streak', () => {
  const current = {
    ...previous,
    xp: 96,
    streakCurrent: 4,
    lastActiveDay: '2027-03-29',
  };

  expect(getProgressGain(previous, current)?.streakDayCount).toBe(4);
});

test('a gain past a threshold carries the new rank', () => {
  expect(
    getProgressGain(previous, {...previous, xp: 100, rank: 'Scout'})?.newRank,
  ).toBe('Scout');
});
