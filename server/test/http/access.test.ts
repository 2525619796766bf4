import {expect, it} from 'vitest';
import {ROUTE_DEFINITIONS} from '../../src/contract.js';
import {errorBodySchema} from '../../src/http/errors.js';
import type {RouteDefinition} from '../../src/http/routeDefinition.js';
import {ROUTES} from '../../src/routes.js';
import {useTestServer} from '../support/testServer.js';
import {ACCESS_RULES, CALLERS} from './accessRules.js';
import {
  callRoute,
  createFixture,
  OWNER_SECRETS,
  ROUTE_CASES,
} from './routeCalls.js';

const server = useTestServer();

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

it.each(ROUTE_CASES)(
  '$operationId gives each caller the documented reply, without private data of the owner',
  async ({definition, rule}) => {
    for (const [index, callerName] of CALLERS.entries()) {
      await server.reset();
      const {fixture, callers} = await createFixture(server);

      const response = await callRoute(
        server,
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
