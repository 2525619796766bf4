const NOTICE_LINK_PATTERN = /\/n\/([0-9a-f-]{36})\/?(?:[?#]|$)/i;

/** Reads the notice id from `vitrina://n/{id}` or `PUBLIC_URL/n/{id}`. */
export function parseNoticeLink(url: string): string | null {
  return NOTICE_LINK_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
