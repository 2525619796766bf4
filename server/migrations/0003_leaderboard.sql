-- Up Migration

-- Negated points put every column in ascending order, so that one row comparison selects the users ahead of another.
CREATE INDEX profiles_score_index ON profiles ((-xp), last_xp_at, id) INCLUDE (xp) WHERE xp > 0;
CREATE INDEX weekly_xp_score_index ON weekly_xp (week_start, (-points), last_event_at, user_id) INCLUDE (points)
WHERE points > 0;
CREATE INDEX profiles_unranked_index ON profiles (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;

-- Counting those users is an index-only scan only while the visibility map is recent.
ALTER TABLE profiles SET (autovacuum_vacuum_scale_factor = 0.001);
ALTER TABLE weekly_xp SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 500);
