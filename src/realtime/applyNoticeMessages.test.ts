import {QueryClient, type QueryKey} from '@tanstack/react-query';

import type {Notice, VoteChangedMessage} from '@/api/generated/api';
import {
  getFeedKey,
  getNoticeKey,
  MY_NOTICES_KEY,
  type NoticePages,
} from '@/api/noticeKeys';
import {listItems} from '@/api/paging';
import {applyVote} from '@/utils/noticeRules';

import {BUDAPEST, buildNotice} from '../../test/support/fixtures';
import {applyNoticeMessages, type NoticeMessage} from './applyNoticeMessages';
import {purgeBlockedUser} from './purgeBlockedUser';

const getTimeHoursAgo = (hourCount: number): string =>
  new Date(Date.now() - hourCount * 3_600_000).toISOString();

const feedKey = getFeedKey({
  ...BUDAPEST,
  radiusKm: 3,
  maxAgeHours: 24,
  categories: ['hospitality'],
});
const newer = buildNotice({id: 'newer', createdAt: getTimeHoursAgo(1)});
const older = buildNotice({
  id: 'older',
  posterId: 'other poster',
  createdAt: getTimeHoursAgo(3),
});

const createPages = (nextCursor: string | null = null): NoticePages => ({
  pages: [{items: [newer, older], nextCursor}],
  pageParams: [undefined],
});

const createArrival = (overrides: Partial<Notice> = {}): NoticeMessage => ({
  type: 'notice.active',
  noticeId: 'arrival',
  notice: buildNotice({id: 'arrival', ...overrides}),
});

const createVoteChange = (
  noticeId: string,
  status: Notice['status'] = 'Active',
): VoteChangedMessage => ({
  type: 'vote.changed',
  noticeId,
  status,
  openVotes: 5,
  filledVotes: 0,
  myVote: null,
  lastConfirmedAt: null,
});

let queryClient: QueryClient;

const listNotices = (key: QueryKey = feedKey): Notice[] =>
  listItems(queryClient.getQueryData<NoticePages>(key));
const listIds = (): string[] => listNotices().map(({id}) => id);

beforeEach(() => {
  queryClient = new QueryClient();
  queryClient.setQueryData(feedKey, createPages());
});

afterEach(() => queryClient.clear());

test('inserts an arrival once, in order of creation', () => {
  const arrival = createArrival({createdAt: getTimeHoursAgo(2)});

  applyNoticeMessages(queryClient, [arrival, arrival]);
  applyNoticeMessages(queryClient, [arrival]);

  expect(listIds()).toEqual(['newer', 'arrival', 'older']);
});

test.each<[string, Partial<Notice>]>([
  ['radius', {lat: BUDAPEST.lat + 0.03}],
  ['date', {createdAt: getTimeHoursAgo(25)}],
  ['category', {category: 'retail'}],
])('ignores an arrival outside the %s filter', (_filterName, overrides) => {
  applyNoticeMessages(queryClient, [createArrival(overrides)]);

  expect(listIds()).toEqual(['newer', 'older']);
});

test('leaves an arrival beyond the loaded pages to paging', () => {
  queryClient.setQueryData(feedKey, createPages('cursor'));

  applyNoticeMessages(queryClient, [
    createArrival({createdAt: getTimeHoursAgo(4)}),
  ]);

  expect(listIds()).toEqual(['newer', 'older']);
});

test('applies a vote to an arrival of the same batch', () => {
  applyNoticeMessages(queryClient, [
    createArrival(),
    createVoteChange('arrival'),
  ]);

  expect(listNotices()[0]).toMatchObject({id: 'arrival', openVotes: 5});
});

test('a vote keeps the identity of every other notice', () => {
  applyNoticeMessages(queryClient, [createVoteChange('older')]);

  expect(listNotices()[0]).toBe(newer);
  expect(listNotices()[1]?.openVotes).toBe(5);
});

test('a Filled notice leaves the feed but stays among its poster’s notices', () => {
  queryClient.setQueryData(MY_NOTICES_KEY, createPages());

  applyNoticeMessages(queryClient, [createVoteChange('newer', 'Filled')]);

  expect(listIds()).toEqual(['older']);
  expect(listNotices(MY_NOTICES_KEY)[0]?.status).toBe('Filled');
});

test('a removal clears the notice’s own query', () => {
  queryClient.setQueryData(getNoticeKey('newer'), newer);

  applyNoticeMessages(queryClient, [
    {type: 'notice.updated', noticeId: 'newer', status: null, notice: null},
  ]);

  expect(queryClient.getQueryData(getNoticeKey('newer'))).toBeNull();
});

test('an arrival survives the older reply of a fetch in flight', async () => {
  const fetch = queryClient.fetchQuery({
    queryKey: feedKey,
    queryFn: () => Promise.resolve(createPages()),
  });

  applyNoticeMessages(queryClient, [createArrival()]);
  await fetch;

  expect(listIds()).toEqual(['arrival', 'newer', 'older']);
});

test('blocking drops the poster’s notices before any refetch', () => {
  purgeBlockedUser(queryClient, 'other poster');

  expect(listIds()).toEqual(['newer']);
});

test('a queued vote is not counted twice when its event precedes its reply', () => {
  applyNoticeMessages(queryClient, [
    {...createVoteChange('newer'), openVotes: 1, myVote: 'open'},
  ]);

  const openVoteCounts = listNotices()
    .filter(({id}) => id === 'newer')
    .map(notice => applyVote(notice, 'open').openVotes);
  expect(openVoteCounts).toEqual([1]);
});
