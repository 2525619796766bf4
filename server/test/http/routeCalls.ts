import {randomUUID} from 'node:crypto';
import type {Response} from 'supertest';
import {ROUTE_DEFINITIONS} from '../../src/contract.js';
import {queryRow} from '../../src/database/queries.js';
import type {RouteDefinition} from '../../src/http/routeDefinition.js';
import {
  applyDecision,
  publishNotice,
  requestComment,
  requestEmailClaim,
  requestReport,
} from '../support/actions.js';
import {createJpeg, createUser, type TestUser} from '../support/factories.js';
import type {TestServer} from '../support/testServer.js';
import {
  ACCESS_RULES,
  type AccessFixture,
  type AccessRule,
  NEW_EMAIL,
} from './accessRules.js';

const OWNER_COLUMNS = {
  email: 'private@example.com',
  home_lat: 46.25,
  home_lng: 20.15,
};
const PROOF_EMAIL = 'proof@cafe-duna.example';
export const OWNER_SECRETS = [
  ...Object.values(OWNER_COLUMNS).map(value =>
    typeof value === 'number' ? `:${value},` : value,
  ),
  PROOF_EMAIL,
];

export async function createFixture(server: TestServer): Promise<{
  fixture: AccessFixture;
  callers: (TestUser | undefined)[];
}> {
  const owner = await createUser(server, OWNER_COLUMNS);
  const {id: noticeId} = await publishNotice(server, owner);
  await requestComment(server, owner, noticeId);
  await requestEmailClaim(server, owner, noticeId, PROOF_EMAIL);
  await requestReport(server, await createUser(server), 'notice', noticeId);
  await applyDecision(server, "UPDATE claims SET state = 'Approved'");
  await server.request().post('/auth/code').send({email: NEW_EMAIL});
  const {token: reviewToken} = await queryRow<{token: string}>(
    server.pool,
    'SELECT token FROM review_links',
  );
  return {
    fixture: {
      noticeId,
      ownerId: owner.id,
      reviewToken,
      code: server.fakes.getLastCode(NEW_EMAIL),
    },
    callers: [
      undefined,
      await createUser(server),
      await createUser(server, {suspended_at: new Date()}),
      owner,
    ],
  };
}

export async function callRoute(
  server: TestServer,
  definition: RouteDefinition,
  rule: AccessRule,
  fixture: AccessFixture,
  caller?: TestUser,
): Promise<Response> {
  const photo = await createJpeg();
  const params: Record<string, string> = {
    id: fixture.noticeId,
    ...rule.params?.(fixture),
  };
  const path = definition.path.replace(
    /\{(\w+)\}/g,
    (_match, name: string) => params[name] ?? '',
  );
  const client = server.request(caller);
  const request = client[definition.method](path)
    .query(rule.query?.(fixture) ?? {})
    .set('Idempotency-Key', randomUUID());
  const body = rule.body?.(fixture);
  return definition.isMultipart
    ? request.field(body ?? {}).attach('photo', photo, 'photo.jpg')
    : request.send(body);
}

export const ROUTE_CASES = ROUTE_DEFINITIONS.flatMap(definition => {
  const rule = ACCESS_RULES[definition.operationId];
  return rule ? [{operationId: definition.operationId, definition, rule}] : [];
});
