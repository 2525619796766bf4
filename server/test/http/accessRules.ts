import {BUDAPEST} from '../support/factories.js';

export const CALLERS = [
  'guest',
  'another user',
  'a suspended user',
  'the owner',
] as const;

/** The owner has posted the notice and owns its claim. */
export interface AccessFixture {
  noticeId: string;
  ownerId: string;
  reviewToken: string;
  /** A sign-in code for NEW_EMAIL. */
  code: string;
}

export interface AccessRule {
  /** In the order of CALLERS. */
  statuses: [number, number, number, number];
  /** Path parameters; `id` defaults to the notice. */
  params?: (fixture: AccessFixture) => Record<string, string>;
  query?: (fixture: AccessFixture) => object;
  /** A multipart request also gets a photo. */
  body?: (fixture: AccessFixture) => Record<string, string | number | string[]>;
}

export const NEW_EMAIL = 'new@example.com';

const EVERYONE: AccessRule['statuses'] = [200, 200, 200, 200];
const USERS: AccessRule['statuses'] = [401, 200, 200, 200];
const USERS_WITHOUT_CONTENT: AccessRule['statuses'] = [401, 204, 204, 204];
const CONTRIBUTORS: AccessRule['statuses'] = [401, 200, 403, 200];
const CONTRIBUTORS_CREATING: AccessRule['statuses'] = [401, 201, 403, 201];
const OWNER_ONLY: AccessRule['statuses'] = [401, 403, 403, 200];

/** One valid request per operationId, and the status that each caller gets. */
export const ACCESS_RULES: Record<string, AccessRule> = {
  getHealth: {statuses: EVERYONE},
  requestSignInCode: {
    statuses: EVERYONE,
    body: () => ({email: 'other@example.com'}),
  },
  verifySignInCode: {
    statuses: EVERYONE,
    body: ({code}) => ({email: NEW_EMAIL, code}),
  },
  verifyPassword: {
    statuses: [400, 400, 400, 400],
    body: () => ({email: NEW_EMAIL, password: 'unknown'}),
  },
  deleteSession: {statuses: USERS_WITHOUT_CONTENT},
  setPassword: {statuses: USERS, body: () => ({password: 'a long password'})},
  getProfile: {statuses: USERS},
  updateProfile: {statuses: USERS, body: () => ({language: 'pl'})},
  deleteAccount: {statuses: USERS},
  recognizeSign: {statuses: CONTRIBUTORS, body: () => ({region: 'HU'})},
  listNotices: {statuses: EVERYONE, query: () => ({...BUDAPEST, radiusKm: 10})},
  createNotice: {
    statuses: CONTRIBUTORS_CREATING,
    body: () => ({
      title: 'Cook wanted',
      category: 'kitchen',
      region: 'HU',
      ...BUDAPEST,
    }),
  },
  listDuplicateNotices: {
    statuses: EVERYONE,
    query: () => ({...BUDAPEST, title: 'Waiter wanted'}),
  },
  listNoticesById: {
    statuses: EVERYONE,
    query: ({noticeId}) => ({ids: noticeId}),
  },
  getNotice: {statuses: EVERYONE},
  updateNotice: {statuses: OWNER_ONLY, body: () => ({title: 'Cook wanted'})},
  deleteNotice: {statuses: [401, 403, 403, 204]},
  listMyNotices: {statuses: USERS},
  getNoticePhoto: {statuses: EVERYONE, params: () => ({variant: 'photo.jpg'})},
  getMapContent: {
    statuses: EVERYONE,
    query: () => ({
      west: 19.03,
      south: 47.49,
      east: 19.05,
      north: 47.51,
      zoom: 15,
    }),
  },
  getSharePage: {statuses: EVERYONE},
  castVote: {statuses: [401, 200, 403, 403], body: () => ({value: 'open'})},
  listComments: {statuses: EVERYONE},
  createComment: {
    statuses: CONTRIBUTORS_CREATING,
    body: () => ({kind: 'tip', text: 'Go early'}),
  },
  getLeaderboard: {statuses: EVERYONE, query: () => ({period: 'weekly'})},
  listNotifications: {statuses: USERS},
  markNotificationsRead: {statuses: USERS},
  registerPushDevice: {
    statuses: USERS_WITHOUT_CONTENT,
    params: () => ({token: 'installation'}),
    body: () => ({platform: 'ios'}),
  },
  unregisterPushDevice: {
    statuses: USERS_WITHOUT_CONTENT,
    params: () => ({token: 'installation'}),
  },
  listBlocks: {statuses: USERS},
  blockUser: {
    statuses: [401, 204, 204, 403],
    params: ({ownerId}) => ({userId: ownerId}),
  },
  unblockUser: {
    statuses: USERS_WITHOUT_CONTENT,
    params: ({ownerId}) => ({userId: ownerId}),
  },
  createReport: {
    statuses: [401, 201, 403, 403],
    body: ({noticeId}) => ({
      targetType: 'notice',
      targetId: noticeId,
      reason: 'spam',
    }),
  },
  requestClaimCode: {
    statuses: CONTRIBUTORS,
    body: () => ({email: 'manager@business.example'}),
  },
  createClaim: {
    statuses: [401, 409, 403, 409],
    body: () => ({
      businessName: 'Café Duna',
      role: 'Owner',
      proofType: 'photo',
    }),
  },
  listMyClaims: {statuses: USERS},
  markNoticeFilled: {statuses: OWNER_ONLY},
  getReviewPhoto: {
    statuses: EVERYONE,
    params: ({reviewToken}) => ({token: reviewToken}),
  },
};
