import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {expect} from '@playwright/test';

import {createApiClient} from '@/api/createApiClient';
import {
  castVote,
  createNotice,
  getNotice,
  type NewNotice,
  type Notice,
  requestSignInCode,
  updateProfile,
  verifySignInCode,
  type VoteValue,
} from '@/api/generated/api';
import type {RequestOptions} from '@/api/sendRequest';

import {POSITIONS} from '../../dev/device/deviceSettings';
import {rootDirectory} from '../../scripts/loadEnvironment';
import type {TestServer} from './testServer';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** The last argument of a generated API function, signed in as this user. */
  api: RequestOptions;
}

export function createApi(server: TestServer, token?: string): RequestOptions {
  return {
    client: createApiClient({baseUrl: server.url, getToken: () => token}),
  };
}

export function getSampleSignPath(
  name: 'hungarian' | 'polish' | 'english',
): string {
  return path.join(rootDirectory, 'dev/signs', `${name}.jpg`);
}

/** Signs in through the API with a mailed code; a new address creates the account. */
async function signInUser(
  server: TestServer,
  email: string,
): Promise<TestUser> {
  const guestApi = createApi(server);
  await requestSignInCode({email}, guestApi);
  const code = await server.getMailedCode(email);
  const {token, profile} = await verifySignInCode({email, code}, guestApi);
  return {id: profile.id, email, token, api: createApi(server, token)};
}

export async function createUser(
  server: TestServer,
  displayName = 'Test hunter',
): Promise<TestUser> {
  const email = `hunter-${randomUUID().slice(0, 8)}@example.com`;
  const user = await signInUser(server, email);
  await updateProfile({displayName, timeZone: 'Europe/Budapest'}, user.api);
  return user;
}

/** Publishes in Budapest and waits until real moderation has made the notice Active. */
export async function publishNotice(
  poster: TestUser,
  fields: Partial<NewNotice> = {},
): Promise<Notice> {
  const {id} = await createNotice(
    {
      photo: new File(
        [await readFile(getSampleSignPath('hungarian'))],
        'sign.jpg',
      ),
      title: 'Barista wanted',
      body: 'Weekend shifts too.',
      category: 'hospitality',
      phones: ['+36301234567'],
      emails: ['allas@example.com'],
      region: 'HU',
      ...POSITIONS.budapest,
      ...fields,
    },
    {'Idempotency-Key': randomUUID()},
    poster.api,
  );
  await expect
    .poll(async () => (await getNotice(id, poster.api)).status, {
      timeout: 60_000,
    })
    .toBe('Active');
  return getNotice(id, poster.api);
}

export async function voteOnNotice(
  voter: TestUser,
  noticeId: string,
  value: VoteValue,
): Promise<void> {
  await castVote(
    noticeId,
    {value},
    {'Idempotency-Key': randomUUID()},
    voter.api,
  );
}
