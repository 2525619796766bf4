/**
 * Returns the SQL condition under which a user's content is shown to a viewer.
 * `profile` is the alias of the author's profiles row; `viewerId` is an SQL expression that is NULL for a guest.
 */
export function buildAuthorVisibility(
  profile: string,
  viewerId: string,
): string {
  return `(${profile}.deleted_at IS NULL
    AND (${profile}.suspended_at IS NULL OR ${profile}.id = ${viewerId})
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${profile}.id))`;
}
