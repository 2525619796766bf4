import auth from './auth';
import capture from './capture';
import claims from './claims';
import comments from './comments';
import common from './common';
import errors from './errors';
import feed from './feed';
import leaderboard from './leaderboard';
import map from './map';
import notice from './notice';
import notifications from './notifications';
import onboarding from './onboarding';
import outbox from './outbox';
import profile from './profile';
import reports from './reports';
import review from './review';
import search from './search';
import settings from './settings';

export default {
  auth,
  capture,
  claims,
  comments,
  common,
  errors,
  feed,
  leaderboard,
  map,
  notice,
  notifications,
  onboarding,
  outbox,
  profile,
  reports,
  review,
  search,
  settings,
};
