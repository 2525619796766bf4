import {randomUUID} from 'node:crypto';
import type {Response} from 'supertest';
import {expect, it} from 'vitest';
import {ROUTE_DEFINITIONS} from '../../src/contract.js';
import {queryRow} from '../../src/database/queries.js';
import {errorBodySchema} from '../../src/http/errors.js';
import type {RouteDefinition} from '../../src/http/routeDefinition.js';
import {ROUTES} from '../../src/routes.js';
import {
  applyDecision,
  publishNotice,
  requestComment,
  requestEmailClaim,
  requestReport,
} from '../support/actions.js';
import {createJpeg, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  ACCESS_RULES,
  type AccessFixture,
  type AccessRule,
  CALLERS,
  NEW_EMAIL,
} from './accessRules.js';

const server = useTestServer();

const OWNER_COLUMNS = {
  email: 'private@example.com',
  home_lat: 46.25,
  home_lng: 20.15,
};
const PROOF_EMAIL = 'proof@cafe-duna.example';
const OWNER_SECRETS = [
  ...Object.values(OWNER_COLUMNS).map(value =>
    typeof value === 'number' ? `:${value},` : value,
  ),
  PROOF_EMAIL,
];

async function createFixture(): Promise<{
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

async function callRoute(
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

function listOperationIds(definitions: RouteDefinition[]): string[] {
  return definitions.map(({operationId}) => operationId).sort();
}

it('mounts exactly the documented routes', () => {
  expect(listOperationIds(ROUTES.map(({definition}) => definition))).toEqual(
    listOperationIds(ROUTE_DEFINITIONS),
  );
});

it('has an access rule for every route', () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(
    listOperationIds(ROUTE_DEFINITIONS),
  );
});

const CASES = ROUTE_DEFINITIONS.flatMap(definition => {
  const rule = ACCESS_RULES[definition.operationId];
  return rule ? [{operationId: definition.operationId, definition, rule}] : [];
});

it.each(CASES)(
  '$operationId gives each caller the documented reply, without private data of the owner',
  async ({definition, rule}) => {
    for (const [index, callerName] of CALLERS.entries()) {
      await server.reset();
      const {fixture, callers} = await createFixture();

      const response = await callRoute(
        definition,
        rule,
        fixture,
        callers[index],
      );

      expect(response.status, callerName).toBe(rule.statuses[index]);
      const schema = response.ok ? definition.response : errorBodySchema;
      if (schema) {
        // Parsing drops unknown fields, so this also fails on an undocumented one.
        expect(response.body, callerName).toEqual(schema.parse(response.body));
      }
      if (callerName !== 'the owner') {
        expect(
          OWNER_SECRETS.filter(secret => response.text?.includes(secret)),
          callerName,
        ).toEqual([]);
      }
    }
  },
);
