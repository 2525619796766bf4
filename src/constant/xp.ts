/** The server awards the points; the app shows these values in advance. */
export const SHARE_XP = 10;
export const CONFIRM_XP = 2;
