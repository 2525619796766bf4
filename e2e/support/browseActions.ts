import type {Locator, Page} from '@playwright/test';

import type {Notice} from '@/api/generated/api';

import type {TestServer} from './testServer';

export const getNoticeLink = ({id}: Pick<Notice, 'id'>): string =>
  `vitrina://n/${id}`;

export function getNoticeCard(page: Page, title: string): Locator {
  return page.getByRole('button', {name: `${title}, `});
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Inserts older Active copies of `notice`, titled "Job 1" onwards, without moderation or events. */
export async function insertNoticeCopies(
  server: TestServer,
  notice: Notice,
  copyCount: number,
): Promise<void> {
  await server.query(
    `INSERT INTO notices (poster_id, title, category, lat, lng, photo_key, thumb_key,
                          status, last_confirmed_at, expires_at, created_at)
     SELECT poster_id, 'Job ' || number, category, lat, lng, photo_key, thumb_key,
            status, last_confirmed_at, expires_at, created_at - number * interval '1 minute'
     FROM notices, generate_series(1, $2) AS number
     WHERE id = $1`,
    [notice.id, copyCount],
  );
}

/** Resolves once the persisted query cache, which is written with a delay, holds `text`. */
export async function waitForPersistedText(
  page: Page,
  text: string,
): Promise<void> {
  await page.waitForFunction(
    expected => localStorage.getItem('app:queryCache')?.includes(expected),
    text,
  );
}
