import type {
  GetMapContentParams,
  MapContent,
  Notice,
} from '@/api/generated/api';
import type {NoticeMessage} from '@/realtime/applyNoticeMessages';

import {buildNotice} from '../../../test/support/fixtures';
import {updateMapPins} from './updateMapPins';

const notice = buildNotice();
const params: GetMapContentParams = {
  west: 18,
  south: 47,
  east: 20,
  north: 48,
  zoom: 10,
  maxAgeHours: 24,
  categories: ['hospitality'],
};
const emptyContent: MapContent = {pins: [], clusters: []};
const contentWithPin: MapContent = {pins: [notice], clusters: []};

function createUpdate(changes: Partial<Notice>): NoticeMessage {
  const updated = {...notice, ...changes};
  return {
    type: 'notice.updated',
    noticeId: notice.id,
    status: updated.status,
    notice: updated,
  };
}

test('an update replaces the pin', () => {
  const message = createUpdate({verified: true});

  expect(updateMapPins(contentWithPin, message, params).pins).toMatchObject([
    {id: notice.id, verified: true},
  ]);
});

test.each<[string, Partial<Notice>]>([
  ['outside the area', {lng: 21}],
  ['in another category', {category: 'care'}],
  ['older than the date filter', {createdAt: '2020-01-01T00:00:00Z'}],
  ['that is filled', {status: 'Filled'}],
])('a notice %s has no pin', (_name, changes) => {
  const message = createUpdate(changes);

  expect(updateMapPins(contentWithPin, message, params).pins).toEqual([]);
});

test('a restored notice gets its pin back', () => {
  const {pins} = updateMapPins(emptyContent, createUpdate({}), params);

  expect(pins).toHaveLength(1);
});

test('an update to a notice that a cluster may count adds no pin', () => {
  const content = {pins: [], clusters: [{lat: 47.5, lng: 19, count: 9}]};

  expect(updateMapPins(content, createUpdate({}), params).pins).toEqual([]);
});

test.each([
  ['Active', [{filledVotes: 3}]],
  ['Filled', []],
] as const)(
  'a vote that leaves a notice %s gives the pins %j',
  (status, expected) => {
    const message: NoticeMessage = {
      type: 'vote.changed',
      noticeId: notice.id,
      status,
      openVotes: 0,
      filledVotes: 3,
      myVote: null,
      lastConfirmedAt: null,
    };

    expect(updateMapPins(contentWithPin, message, params).pins).toMatchObject(
      expected,
    );
  },
);
