-- Up Migration

-- For the search for orphaned files.
CREATE INDEX notices_photo_key_index ON notices (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX notices_thumb_key_index ON notices (thumb_key) WHERE thumb_key IS NOT NULL;
CREATE INDEX claims_proof_photo_index ON claims (proof_value) WHERE proof_type = 'photo';

-- For the expiry of the two tables that grow large.
CREATE INDEX idempotency_records_age_index ON idempotency_records (created_at);
CREATE INDEX notifications_age_index ON notifications (created_at);
