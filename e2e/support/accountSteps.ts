import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {type Claim, createClaim} from '@/api/generated/api';

import {rootDirectory} from '../../scripts/loadEnvironment';
import {getSampleSignPath, type TestUser} from './apiActions';
import {pressButton} from './browseActions';
import type {TestServer} from './testServer';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export async function openSettings(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('common.tab.Profile'));
  await pressButton(page, t('settings.title'));
}

export async function pressSheetButton(
  page: Page,
  name: string,
): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

/** From the e-mail step of the sign-in screen to its code step. */
export async function requestCode(
  page: Page,
  t: TFunction,
  email: string,
): Promise<void> {
  await fillField(page, t('auth.email.label'), email);
  await pressButton(page, t('auth.email.submit'));
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
}

export async function claimByPhoto(
  claimant: TestUser,
  noticeId: string,
): Promise<Claim> {
  const photo = new File(
    [await readFile(getSampleSignPath('english'))],
    'proof.jpg',
  );
  return createClaim(
    noticeId,
    {businessName: 'Szilva Kávézó', role: 'Owner', proofType: 'photo', photo},
    claimant.api,
  );
}

/** Runs the statement that docs/moderation.md gives to moderators. */
export async function decideClaim(
  server: TestServer,
  claimId: string,
  state: 'Approved' | 'Rejected',
): Promise<void> {
  const manual = await readFile(
    path.join(rootDirectory, 'docs/moderation.md'),
    'utf8',
  );
  const statement = manual
    .split('\n')
    .find(line => line.startsWith(`UPDATE claims SET state = '${state}'`));
  if (statement === undefined) {
    throw new Error(
      `docs/moderation.md has no statement that sets a claim to ${state}`,
    );
  }
  await server.query(statement.replace('…', claimId));
}

/** Gives `user` a streak whose last day was yesterday in the profile's time zone. */
export async function setStreak(
  server: TestServer,
  user: TestUser,
  dayCount: number,
): Promise<void> {
  await server.query(
    `UPDATE profiles
     SET streak_current = $2, streak_best = $2,
         last_active_day = (now() AT TIME ZONE time_zone)::date - 1
     WHERE id = $1`,
    [user.id, dayCount],
  );
}
