/** The query cache is reset when the account changes, so these name no user. */
export const NOTIFICATIONS_KEY = ['notifications'] as const;
export const MY_CLAIMS_KEY = ['myClaims'] as const;
export const BLOCKS_KEY = ['blocks'] as const;
export const BLOCK_SYNC_KEY = ['blockSync'] as const;
export const LEADERBOARD_KEY = ['leaderboard'] as const;
