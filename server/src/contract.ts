import * as accountDeletion from './accountDeletion/schemas.js';
import * as auth from './auth/schemas.js';
import * as blocks from './blocks/schemas.js';
import * as claims from './claims/schemas.js';
import * as comments from './comments/schemas.js';
import * as feed from './feed/schemas.js';
import * as health from './health/schemas.js';
import type {RouteDefinition} from './http/routeDefinition.js';
import * as leaderboard from './leaderboard/schemas.js';
import * as map from './map/schemas.js';
import * as moderation from './moderation/schemas.js';
import * as notices from './notices/schemas.js';
import * as notifications from './notifications/schemas.js';
import * as ocr from './ocr/schemas.js';
import * as profiles from './profiles/schemas.js';
import * as reports from './reports/schemas.js';
import * as share from './share/schemas.js';
import * as votes from './votes/schemas.js';

/** Every HTTP operation of the API, in the order of openapi.json. */
export const ROUTE_DEFINITIONS: RouteDefinition[] = [
  health.getHealthRoute,
  auth.requestSignInCodeRoute,
  auth.verifySignInCodeRoute,
  auth.verifyPasswordRoute,
  auth.deleteSessionRoute,
  auth.setPasswordRoute,
  profiles.getProfileRoute,
  profiles.updateProfileRoute,
  accountDeletion.deleteAccountRoute,
  ocr.recognizeSignRoute,
  feed.listNoticesRoute,
  notices.createNoticeRoute,
  notices.listDuplicateNoticesRoute,
  notices.listNoticesByIdRoute,
  notices.getNoticeRoute,
  notices.updateNoticeRoute,
  notices.deleteNoticeRoute,
  notices.listMyNoticesRoute,
  notices.getNoticePhotoRoute,
  map.getMapContentRoute,
  share.getSharePageRoute,
  votes.castVoteRoute,
  comments.listCommentsRoute,
  comments.createCommentRoute,
  leaderboard.getLeaderboardRoute,
  notifications.listNotificationsRoute,
  notifications.markNotificationsReadRoute,
  notifications.registerPushDeviceRoute,
  notifications.unregisterPushDeviceRoute,
  blocks.listBlocksRoute,
  blocks.blockUserRoute,
  blocks.unblockUserRoute,
  reports.createReportRoute,
  claims.requestClaimCodeRoute,
  claims.createClaimRoute,
  claims.listMyClaimsRoute,
  claims.markNoticeFilledRoute,
  moderation.getReviewPhotoRoute,
];
