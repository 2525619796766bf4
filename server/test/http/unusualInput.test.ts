import {expect, it} from 'vitest';
import {z} from 'zod';
import type {RouteDefinition} from '../../src/http/routeDefinition.js';
import {useTestServer} from '../support/testServer.js';
import {type AccessRule, CALLERS} from './accessRules.js';
import {callRoute, createFixture, ROUTE_CASES} from './routeCalls.js';

const server = useTestServer();

const UNUSUAL_VALUES = [
  '',
  ' \n ',
  'abc\0def',
  '😀😀',
  'ﷺ'.repeat(24),
  `O'Brien \\ "%_" {a,b} <b> & | ! :*`,
  'constructor',
  '0000-01-01T00:00:00Z',
  'a'.repeat(2001),
  0,
  -90,
  0.5,
  5e-324,
  1e300,
  ['a', 'b'],
];

type UnusualValue = (typeof UNUSUAL_VALUES)[number];
type InputPart = 'params' | 'query' | 'body';

function listFields(definition: RouteDefinition): [InputPart, string][] {
  return (['params', 'query', 'body'] as const).flatMap(part => {
    const schema = definition[part];
    const names =
      schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
    return names.map((name): [InputPart, string] => [part, name]);
  });
}

function replaceField(
  rule: AccessRule,
  [part, name]: [InputPart, string],
  value: UnusualValue,
): AccessRule {
  const encodedValue =
    part === 'params' ? encodeURIComponent(String(value)) : value;
  const createInput: AccessRule['query'] = fixture => ({
    ...rule[part]?.(fixture),
    [name]: encodedValue,
  });
  return {...rule, [part]: createInput};
}

it.each(
  ROUTE_CASES.filter(({definition}) => listFields(definition).length > 0),
)(
  '$operationId and its jobs do not fail on an unusual value of any field',
  async ({definition, rule}) => {
    const {fixture, callers} = await createFixture(server);
    // The caller who gets furthest into the handler.
    const callerIndex = rule.statuses.findLastIndex(status => status < 400);
    const caller =
      callers[callerIndex] ?? callers[CALLERS.indexOf('the owner')];

    for (const field of listFields(definition)) {
      await server.query('DELETE FROM rate_limits; DELETE FROM daily_counters');
      for (const value of UNUSUAL_VALUES) {
        const {status} = await callRoute(
          server,
          definition,
          replaceField(rule, field, value),
          fixture,
          caller,
        );

        expect.soft(status, JSON.stringify([field, value])).toBeLessThan(500);
      }
    }
    await server.drainJobs();
  },
);
