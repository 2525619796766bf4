/** The server awards the points; the app shows this value in advance. */
export const SHARE_XP = 10;
