import type {Notice, VoteValue} from '@/api/generated/api';

import {buildNotice} from '../../test/support/fixtures';
import {applyVote, getNoticePermissions} from './noticeRules';

const verified = {verified: true, claimOwnerId: 'owner'};

test.each<[string | null, Partial<Notice>, string[]]>([
  [null, {}, ['canShare', 'canReport', 'canClaim']],
  [null, verified, ['canShare', 'canReport']],
  [null, {status: 'Expired'}, ['canShare', 'canReport']],
  ['poster', {}, ['canShare', 'canClaim', 'canEdit', 'canDelete']],
  ['poster', verified, ['canShare', 'canDelete']],
  ['poster', {status: 'Pending'}, ['canEdit', 'canDelete']],
  ['poster', {status: 'Hidden'}, ['canDelete']],
  ['poster', {status: 'Rejected'}, ['canDelete']],
  ['owner', verified, ['canShare', 'canEdit', 'canMarkFilled']],
])('user %s on a notice with %j has %j', (userId, overrides, expected) => {
  const notice = buildNotice({posterId: 'poster', ...overrides});

  const granted = Object.entries(getNoticePermissions(notice, userId))
    .filter(([, isGranted]) => isGranted)
    .map(([name]) => name);

  expect(granted).toEqual(expected);
});

test.each<[VoteValue | null, number, number]>([
  [null, 2, 1],
  ['open', 1, 1],
  ['filled', 2, 0],
])(
  'an open vote after vote %s gives %d open and %d filled',
  (myVote, openVotes, filledVotes) => {
    const notice = buildNotice({myVote, openVotes: 1, filledVotes: 1});

    expect(applyVote(notice, 'open')).toMatchObject({openVotes, filledVotes});
  },
);
