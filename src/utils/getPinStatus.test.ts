import {getPinStatus} from './getPinStatus';

test.each([
  {verified: true, openVotes: 0, filledVotes: 2, expected: 'verified'},
  {verified: false, openVotes: 2, filledVotes: 1, expected: 'open'},
  {verified: false, openVotes: 1, filledVotes: 1, expected: 'uncertain'},
  {verified: false, openVotes: 0, filledVotes: 0, expected: 'uncertain'},
])(
  'verified $verified with $openVotes open and $filledVotes filled votes is $expected',
  ({expected, ...notice}) => {
    expect(getPinStatus(notice)).toBe(expected);
  },
);
