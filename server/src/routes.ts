import {accountDeletionRoutes} from './accountDeletion/routes.js';
import {authRoutes} from './auth/routes.js';
import {blockRoutes} from './blocks/routes.js';
import {claimRoutes} from './claims/routes.js';
import {commentRoutes} from './comments/routes.js';
import {feedRoutes} from './feed/routes.js';
import {healthRoutes} from './health/routes.js';
import type {Route} from './http/route.js';
import {leaderboardRoutes} from './leaderboard/routes.js';
import {mapRoutes} from './map/routes.js';
import {moderationRoutes} from './moderation/routes.js';
import {noticeRoutes} from './notices/routes.js';
import {notificationRoutes} from './notifications/routes.js';
import {ocrRoutes} from './ocr/routes.js';
import {profileRoutes} from './profiles/routes.js';
import {reportRoutes} from './reports/routes.js';
import {shareRoutes} from './share/routes.js';
import {voteRoutes} from './votes/routes.js';

/** Express tries these in order, so the most requested come first. */
export const ROUTES: Route[] = [
  ...feedRoutes,
  ...mapRoutes,
  ...noticeRoutes,
  ...commentRoutes,
  ...voteRoutes,
  ...leaderboardRoutes,
  ...profileRoutes,
  ...notificationRoutes,
  ...ocrRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...claimRoutes,
  ...moderationRoutes,
  ...accountDeletionRoutes,
  ...shareRoutes,
  ...healthRoutes,
];
