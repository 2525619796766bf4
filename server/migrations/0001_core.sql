-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Haversine distance.
CREATE FUNCTION distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  password_hash text,
  display_name text CHECK (char_length(display_name) BETWEEN 3 AND 24),
  xp integer NOT NULL DEFAULT 0 CHECK (xp >= 0),
  -- Time of the latest XP event; breaks ties on the all-time leaderboard.
  last_xp_at timestamptz(3),
  -- The streak as of last_active_day. It reads as 0 once a day is missed.
  streak_current integer NOT NULL DEFAULT 0 CHECK (streak_current >= 0),
  streak_best integer NOT NULL DEFAULT 0,
  last_active_day date,
  -- The zone in which last_active_day was counted.
  last_active_time_zone text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'hu', 'pl')),
  time_zone text NOT NULL DEFAULT 'UTC',
  notify_radius_km integer NOT NULL DEFAULT 5 CHECK (notify_radius_km BETWEEN 1 AND 25),
  home_lat float8 CHECK (home_lat BETWEEN -90 AND 90),
  home_lng float8 CHECK (home_lng BETWEEN -180 AND 180),
  push_nearby boolean NOT NULL DEFAULT true,
  push_replies boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  suspended_at timestamptz(3),
  deleted_at timestamptz(3),
  CHECK (email IS NOT NULL OR deleted_at IS NOT NULL),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
CREATE INDEX profiles_home_index ON profiles (home_lat, home_lng) WHERE home_lat IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  -- NULL for a session opened by password.
  code_verified_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE email_codes (
  email_hash text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'claim')),
  code_hash text NOT NULL,
  language text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);

CREATE TABLE deleted_accounts (
  email_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- The layout that rate-limiter-flexible expects; expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE daily_counters (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL,
  day date NOT NULL,
  time_zone text NOT NULL,
  count integer NOT NULL CHECK (count >= 0),
  PRIMARY KEY (user_id, kind)
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id);

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  poster_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  idempotency_key text,
  title text NOT NULL,
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 2000),
  business_name text CHECK (char_length(business_name) <= 80),
  category text NOT NULL CHECK (category IN (
    'retail', 'hospitality', 'kitchen', 'cleaning', 'warehouse', 'driving', 'office', 'care', 'trades', 'other'
  )),
  phones text[] NOT NULL DEFAULT '{}' CHECK (cardinality(phones) <= 3),
  emails text[] NOT NULL DEFAULT '{}' CHECK (cardinality(emails) <= 3),
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  currency text NOT NULL DEFAULT 'EUR' CHECK (currency ~ '^[A-Z]{3}$'),
  photo_key text,
  thumb_key text,
  -- SHA-256 of the uploaded bytes: the key into recognized_texts.
  photo_hash text,
  -- A Deleted row has no content and never reaches the API. It keeps idempotency_key taken.
  status text NOT NULL DEFAULT 'Pending' CHECK (status IN (
    'Pending', 'Active', 'Rejected', 'Hidden', 'Filled', 'Expired', 'Deleted'
  )),
  status_before_hidden text CHECK (status_before_hidden IN ('Active', 'Filled', 'Expired')),
  rejection_reason text CHECK (rejection_reason IN (
    'inappropriatePhoto', 'offensivePhotoText', 'offensiveText', 'moderatorDecision', 'reportUpheld'
  )),
  flagged_at timestamptz(3),
  flag_reason text CHECK (flag_reason IN ('uncertainPhoto', 'checkFailed')),
  moderator_decision text CHECK (moderator_decision IN ('Approved', 'Rejected')),
  claim_owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  verified boolean NOT NULL GENERATED ALWAYS AS (claim_owner_id IS NOT NULL) STORED,
  open_votes integer NOT NULL DEFAULT 0 CHECK (open_votes >= 0),
  filled_votes integer NOT NULL DEFAULT 0 CHECK (filled_votes >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  -- The instant that counts toward the poster's streak.
  performed_at timestamptz(3) NOT NULL DEFAULT now(),
  last_confirmed_at timestamptz(3),
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (poster_id, idempotency_key),
  CHECK (status = 'Deleted' OR char_length(title) BETWEEN 3 AND 80),
  CHECK (status <> 'Active' OR (last_confirmed_at IS NOT NULL AND expires_at IS NOT NULL)),
  CHECK ((status = 'Hidden') = (status_before_hidden IS NOT NULL)),
  CHECK ((status = 'Rejected') = (rejection_reason IS NOT NULL)),
  CHECK (status NOT IN ('Rejected', 'Deleted') OR (photo_key IS NULL AND thumb_key IS NULL)),
  CHECK ((flagged_at IS NULL) = (flag_reason IS NULL)),
  CHECK (moderator_decision IS NULL OR flagged_at IS NOT NULL)
);
CREATE INDEX notices_poster_index ON notices (poster_id, created_at, id);
CREATE INDEX notices_claim_owner_index ON notices (claim_owner_id) WHERE claim_owner_id IS NOT NULL;
CREATE INDEX notices_expiry_index ON notices (expires_at) WHERE status = 'Active';
CREATE INDEX notices_position_index ON notices USING gist (point(lng, lat)) WHERE status = 'Active';

CREATE TABLE idempotency_records (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  key text NOT NULL,
  operation text NOT NULL,
  -- The stored response quotes this notice, so it must not outlive it.
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  response json NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_records_notice_index ON idempotency_records (notice_id);

CREATE TABLE recognized_texts (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  photo_hash text NOT NULL,
  lines jsonb NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, photo_hash)
);

CREATE TABLE votes (
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  value text NOT NULL CHECK (value IN ('open', 'filled')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (notice_id, user_id)
);
CREATE INDEX votes_user_index ON votes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  idempotency_key text,
  kind text NOT NULL CHECK (kind IN ('tip', 'salary', 'update')),
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  salary_amount numeric(11, 2) CHECK (salary_amount > 0),
  salary_period text CHECK (salary_period IN ('hour', 'month')),
  currency text CHECK (currency ~ '^[A-Z]{3}$'),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, idempotency_key),
  CHECK (num_nulls(salary_amount, salary_period, currency) IN (0, 3)),
  CHECK (salary_amount IS NULL OR kind = 'salary')
);
CREATE INDEX comments_notice_index ON comments (notice_id, created_at, id);

CREATE TABLE xp_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('share', 'confirm', 'streak')),
  points integer NOT NULL CHECK (points > 0 OR (points < 0 AND reason = 'share')),
  -- The notice of a share or confirm. No foreign key: XP outlives another user's notice.
  ref_id uuid,
  streak_day date,
  -- The Monday (UTC) of the week in which the event counts; for a reversal, that of the original.
  week_start date NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX xp_events_once_index ON xp_events (user_id, ref_id, reason, (points > 0));
CREATE UNIQUE INDEX xp_events_streak_index ON xp_events (user_id, streak_day) WHERE streak_day IS NOT NULL;

CREATE TABLE weekly_xp (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  week_start date NOT NULL,
  points integer NOT NULL,
  last_event_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, week_start)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN (
    'nearbyNotice', 'comment', 'noticeApproved', 'noticeRejected', 'noticeFlagged', 'noticeHidden',
    'claimApproved', 'claimRejected'
  )),
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  -- The user whose action caused it: the poster of a nearby notice, or the author of a comment.
  actor_id uuid REFERENCES profiles ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  is_push_attempted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (actor_id <> user_id),
  CHECK ((kind = 'comment') = (comment_id IS NOT NULL))
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_notice_index ON notifications (notice_id);
CREATE INDEX notifications_actor_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_comment_index ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_nearby_index ON notifications (notice_id, user_id) WHERE kind = 'nearbyNotice';

CREATE TABLE push_devices (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX push_devices_user_index ON push_devices (user_id);
CREATE INDEX push_devices_session_index ON push_devices (session_id);

-- The signed-in WebSockets of all server processes. Each process renews its rows, so those of a killed one expire.
CREATE UNLOGGED TABLE socket_presences (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX socket_presences_session_index ON socket_presences (session_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('notice', 'comment', 'user')),
  target_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('spam', 'scam', 'offensive', 'wrong', 'other')),
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 300),
  state text NOT NULL DEFAULT 'Open' CHECK (state IN ('Open', 'Upheld', 'Dismissed')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (reporter_id, target_type, target_id)
);
CREATE INDEX reports_target_index ON reports (target_id);

CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  claimant_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  business_name text NOT NULL,
  role text NOT NULL,
  proof_type text NOT NULL CHECK (proof_type IN ('email', 'photo')),
  -- The confirmed address, or the media key of the photo until that is deleted.
  proof_value text,
  state text NOT NULL DEFAULT 'Pending' CHECK (state IN ('Pending', 'Approved', 'Rejected')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  decided_at timestamptz(3)
);
CREATE INDEX claims_notice_index ON claims (notice_id);
CREATE INDEX claims_claimant_index ON claims (claimant_id, created_at, id);
CREATE UNIQUE INDEX claims_one_approved_index ON claims (notice_id) WHERE state = 'Approved';
CREATE UNIQUE INDEX claims_one_pending_index ON claims (notice_id, claimant_id) WHERE state = 'Pending';
