import {buildNotice, buildProfile} from '../../test/support/fixtures';
import {replaceUnknownEnums} from './replaceUnknownEnums';

test.each([
  ['category', 'other'],
  ['suggestedCategory', 'other'],
  ['rank', 'Master'],
  ['nextRank', null],
  ['rejectionReason', 'moderatorDecision'],
  ['salaryPeriod', null],
  ['status', 'Expired'],
  ['state', 'Pending'],
])('an unknown %s becomes %s at any depth', (name, expected) => {
  expect(replaceUnknownEnums({items: [{nested: {[name]: 'unknown'}}]})).toEqual(
    {
      items: [{nested: {[name]: expected}}],
    },
  );
});

test('known values, nulls and other fields are unchanged', () => {
  const json = [
    buildNotice(),
    buildProfile({nextRank: null}),
    {status: 'ok'},
    {state: 'Open'},
  ];

  expect(replaceUnknownEnums(json)).toEqual(json);
});
