import {randomUUID} from 'node:crypto';
import type {Response} from 'supertest';
import type {Notice, VoteValue} from '../../src/notices/schemas.js';
import type {Profile} from '../../src/profiles/schemas.js';
import {BUDAPEST, createJpeg, type TestUser} from './factories.js';
import type {TestServer} from './testServer.js';

// Requests as the app sends them. Each takes a new idempotency key unless it is given one.

type Api = Pick<TestServer, 'request'>;
type FormFields = Record<string, string | number | string[]>;

interface PublishOptions {
  fields?: FormFields;
  photo?: Buffer;
  key?: string;
}

export async function requestPublish(
  server: Api,
  user: TestUser,
  {fields, photo, key = randomUUID()}: PublishOptions = {},
): Promise<Response> {
  const content = photo ?? (await createJpeg());
  return server
    .request(user)
    .post('/notices')
    .set('Idempotency-Key', key)
    .field({
      title: 'Waiter wanted',
      body: 'Ask inside',
      category: 'hospitality',
      region: 'HU',
      ...BUDAPEST,
      ...fields,
    })
    .attach('photo', content, 'sign.jpg');
}

export async function getNotice(
  server: Api,
  noticeId: string,
  viewer?: TestUser,
): Promise<Notice> {
  return (await server.request(viewer).get(`/notices/${noticeId}`).expect(200))
    .body;
}

/** Publishes through the API, runs moderation, and returns the notice as its poster then sees it. */
export async function publishNotice(
  server: TestServer,
  user: TestUser,
  options?: PublishOptions,
): Promise<Notice> {
  const {status, body, text} = await requestPublish(server, user, options);
  if (status !== 201) {
    throw new Error(`POST /notices returned ${status}: ${text}`);
  }
  await server.drainJobs();
  return getNotice(server, body.id, user);
}

export function requestVote(
  server: Api,
  user: TestUser,
  noticeId: string,
  value: VoteValue,
  {key = randomUUID(), performedAt}: {key?: string; performedAt?: string} = {},
): Promise<Response> {
  return server
    .request(user)
    .put(`/notices/${noticeId}/vote`)
    .set('Idempotency-Key', key)
    .send({value, performedAt})
    .then();
}

export function requestComment(
  server: Api,
  user: TestUser,
  noticeId: string,
  fields: object = {},
  key: string = randomUUID(),
): Promise<Response> {
  return server
    .request(user)
    .post(`/notices/${noticeId}/comments`)
    .set('Idempotency-Key', key)
    .send({kind: 'tip', text: 'Ask for Anna', ...fields})
    .then();
}

export async function getProfile(
  server: Api,
  user: {token: string},
): Promise<Profile> {
  return (await server.request(user).get('/me').expect(200)).body;
}

/** Requests a code and submits it. */
export async function requestSignIn(
  server: TestServer,
  email: string,
): Promise<Response> {
  await server.request().post('/auth/code').send({email}).expect(200);
  return server
    .request()
    .post('/auth/verify')
    .send({email, code: server.fakes.getLastCode(email)});
}

export function requestReport(
  server: TestServer,
  user: TestUser,
  targetType: string,
  targetId: string,
): Promise<Response> {
  return server
    .request(user)
    .post('/reports')
    .send({targetType, targetId, reason: 'scam', note: 'Asks for money'})
    .then();
}

const CLAIM_FIELDS = {businessName: 'Café Duna', role: 'Owner'};

export async function requestPhotoClaim(
  server: TestServer,
  user: TestUser,
  noticeId: string,
): Promise<Response> {
  const photo = await createJpeg();
  return server
    .request(user)
    .post(`/notices/${noticeId}/claims`)
    .field({...CLAIM_FIELDS, proofType: 'photo'})
    .attach('photo', photo, 'proof.jpg');
}

/** Without `code`, it requests one first. */
export async function requestEmailClaim(
  server: TestServer,
  user: TestUser,
  noticeId: string,
  email: string,
  code?: string,
): Promise<Response> {
  if (code === undefined) {
    await server
      .request(user)
      .post('/claims/email-code')
      .send({email})
      .expect(200);
  }
  return server
    .request(user)
    .post(`/notices/${noticeId}/claims`)
    .field({
      ...CLAIM_FIELDS,
      proofType: 'email',
      email,
      code: code ?? server.fakes.getLastCode(email),
    });
}

/** Runs a moderator's statement, and then the jobs that it causes. */
export async function applyDecision(
  server: TestServer,
  statement: string,
  values?: unknown[],
): Promise<void> {
  await server.query(statement, values);
  await server.drainJobs();
}

export async function getStatusCode(url: string | null): Promise<number> {
  return (await fetch(url ?? '', {method: 'HEAD'})).status;
}
