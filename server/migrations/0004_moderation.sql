-- Up Migration

-- The state whose consequences the server has applied.
ALTER TABLE claims ADD COLUMN applied_state text NOT NULL DEFAULT 'Pending';

CREATE INDEX reports_open_index ON reports (created_at) WHERE state = 'Open';
CREATE INDEX claims_pending_index ON claims (created_at) WHERE state = 'Pending';
CREATE INDEX notices_flagged_index ON notices (flagged_at) WHERE status = 'Pending' AND flagged_at IS NOT NULL;

-- A decision only enqueues a job, so it takes effect even if no server is running at that moment.
-- SECURITY DEFINER, because a moderator has no access to the job queue or to write the audit table.
CREATE FUNCTION enqueue_decision_job() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'reports' THEN
      PERFORM graphile_worker.add_job(
        'applyReportDecisions', json_build_object('targetType', NEW.target_type, 'targetId', NEW.target_id)
      );
    WHEN 'claims' THEN
      PERFORM graphile_worker.add_job('applyClaimDecisions', json_build_object('noticeId', NEW.notice_id));
    WHEN 'notices' THEN
      PERFORM graphile_worker.add_job('applyPhotoDecision', json_build_object('noticeId', NEW.id));
  END CASE;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_decision AFTER UPDATE OF state ON reports
FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION enqueue_decision_job();
CREATE TRIGGER enqueue_decision AFTER UPDATE OF state ON claims
FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION enqueue_decision_job();
CREATE TRIGGER enqueue_decision AFTER UPDATE OF moderator_decision ON notices
FOR EACH ROW WHEN (OLD.moderator_decision IS DISTINCT FROM NEW.moderator_decision)
EXECUTE FUNCTION enqueue_decision_job();

-- An entry outlives its subject, but loses the reference when an account deletion removes that.
CREATE TABLE moderation_audit (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  decided_at timestamptz(3) NOT NULL DEFAULT now(),
  decided_by text NOT NULL DEFAULT session_user,
  subject_table text NOT NULL,
  report_id uuid REFERENCES reports ON DELETE SET NULL,
  claim_id uuid REFERENCES claims ON DELETE SET NULL,
  notice_id uuid REFERENCES notices ON DELETE SET NULL,
  old_value text,
  new_value text
);
CREATE INDEX moderation_audit_report_index ON moderation_audit (report_id);
CREATE INDEX moderation_audit_claim_index ON moderation_audit (claim_id);
CREATE INDEX moderation_audit_notice_index ON moderation_audit (notice_id);

-- The trigger's argument names the decided column.
CREATE FUNCTION audit_decision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO moderation_audit (subject_table, report_id, claim_id, notice_id, old_value, new_value)
  VALUES (
    TG_TABLE_NAME,
    CASE TG_TABLE_NAME WHEN 'reports' THEN NEW.id END,
    CASE TG_TABLE_NAME WHEN 'claims' THEN NEW.id END,
    CASE TG_TABLE_NAME WHEN 'notices' THEN NEW.id END,
    to_jsonb(OLD) ->> TG_ARGV[0],
    to_jsonb(NEW) ->> TG_ARGV[0]
  );
  RETURN NULL;
END $$;

CREATE TRIGGER audit_decision AFTER UPDATE OF state ON reports
FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION audit_decision('state');
CREATE TRIGGER audit_decision AFTER UPDATE OF state ON claims
FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION audit_decision('state');
CREATE TRIGGER audit_decision AFTER UPDATE OF moderator_decision ON notices
FOR EACH ROW WHEN (OLD.moderator_decision IS DISTINCT FROM NEW.moderator_decision)
EXECUTE FUNCTION audit_decision('moderator_decision');

-- Otherwise any role could attach these to a temporary table of its own.
REVOKE EXECUTE ON FUNCTION enqueue_decision_job, audit_decision FROM PUBLIC;

CREATE TABLE review_links (
  token uuid PRIMARY KEY,
  media_key text NOT NULL,
  url text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX review_links_media_index ON review_links (media_key);

CREATE VIEW latest_review_links AS
SELECT DISTINCT ON (media_key) media_key, url FROM review_links ORDER BY media_key, expires_at DESC;

-- The photos that the three queues show; only these have links.
CREATE VIEW photos_under_review AS
SELECT media_key FROM (
  SELECT photo_key FROM notices WHERE status = 'Pending' AND flagged_at IS NOT NULL
  UNION
  SELECT photo_key FROM notices WHERE id IN (
    SELECT target_id FROM reports WHERE state = 'Open' AND target_type = 'notice'
    UNION
    SELECT notice_id FROM claims WHERE state = 'Pending'
  )
  UNION
  SELECT proof_value FROM claims WHERE state = 'Pending' AND proof_type = 'photo'
) AS photos (media_key)
WHERE media_key IS NOT NULL;

CREATE VIEW report_queue AS
SELECT report.id, report.created_at, report.target_type, report.target_id, report.reason, report.note,
  count(*) OVER (PARTITION BY report.target_type, report.target_id) AS open_report_count,
  author.display_name AS author_name, notice.status AS notice_status, notice.title,
  coalesce(notice.body, comment.text) AS text, notice.business_name, notice.phones, notice.emails,
  notice.claim_owner_id IS NOT NULL AS is_verified, link.url AS photo_url,
  (SELECT title FROM notices WHERE id = comment.notice_id) AS commented_notice_title,
  ARRAY(
    SELECT concat_ws(': ', title, nullif(body, '')) FROM notices
    WHERE report.target_type = 'user' AND poster_id = author.id AND status <> 'Deleted'
    ORDER BY created_at DESC LIMIT 10
  ) AS recent_notices,
  ARRAY(
    SELECT text FROM comments WHERE report.target_type = 'user' AND author_id = author.id
    ORDER BY created_at DESC LIMIT 10
  ) AS recent_comments
FROM reports report
LEFT JOIN notices notice ON report.target_type = 'notice' AND notice.id = report.target_id AND notice.status <> 'Deleted'
LEFT JOIN comments comment ON report.target_type = 'comment' AND comment.id = report.target_id
JOIN profiles author ON author.id = coalesce(notice.poster_id, comment.author_id, report.target_id)
LEFT JOIN latest_review_links link ON link.media_key = notice.photo_key
WHERE report.state = 'Open' AND author.deleted_at IS NULL
ORDER BY report.created_at;

CREATE VIEW claim_queue AS
SELECT claim.id, claim.created_at, claimant.display_name AS claimant_name, claim.business_name, claim.role,
  CASE claim.proof_type WHEN 'email' THEN claim.proof_value END AS proof_email, proof_link.url AS proof_photo_url,
  notice.id AS notice_id, notice.title, notice.business_name AS notice_business_name, notice.phones, notice.emails,
  notice.lat, notice.lng, notice_link.url AS photo_url
FROM claims claim
JOIN profiles claimant ON claimant.id = claim.claimant_id
JOIN notices notice ON notice.id = claim.notice_id
LEFT JOIN latest_review_links proof_link ON claim.proof_type = 'photo' AND proof_link.media_key = claim.proof_value
LEFT JOIN latest_review_links notice_link ON notice_link.media_key = notice.photo_key
WHERE claim.state = 'Pending' AND claimant.deleted_at IS NULL
ORDER BY claim.created_at;

CREATE VIEW photo_queue AS
SELECT notice.id, notice.flagged_at, notice.flag_reason, poster.display_name AS author_name, notice.title,
  notice.body AS text, notice.business_name, notice.phones, notice.emails, link.url AS photo_url
FROM notices notice
JOIN profiles poster ON poster.id = notice.poster_id
LEFT JOIN latest_review_links link ON link.media_key = notice.photo_key
WHERE notice.status = 'Pending' AND notice.flagged_at IS NOT NULL AND notice.moderator_decision IS NULL
  AND poster.deleted_at IS NULL
ORDER BY notice.flagged_at;

-- Roles belong to the cluster and the owner of this database may not be allowed to create one,
-- so an administrator creates each moderator's role, and the owner calls this.
CREATE PROCEDURE grant_moderator_access(role_name text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'GRANT USAGE ON SCHEMA public TO %1$I;
     GRANT SELECT ON report_queue, claim_queue, photo_queue, moderation_audit TO %1$I;
     GRANT SELECT (id, target_type, target_id, state), UPDATE (state) ON reports TO %1$I;
     GRANT SELECT (id, notice_id, state), UPDATE (state) ON claims TO %1$I;
     GRANT SELECT (id, moderator_decision), UPDATE (moderator_decision) ON notices TO %1$I',
    role_name
  );
END $$;
