import {describe, expect, it} from 'vitest';
import type {Comment} from '../../src/comments/schemas.js';
import {getNotice, requestComment} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('POST /notices/{id}/comments', () => {
  it('returns the comment with its author, and counts it', async () => {
    const author = await createUser(server, {display_name: 'Anna', xp: 100});
    const {id} = await createNotice(server);

    const {body} = await requestComment(server, author, id, {
      text: "<b>'; DROP TABLE comments; --",
    });

    expect(body).toMatchObject({
      text: "<b>'; DROP TABLE comments; --",
      author: {id: author.id, displayName: 'Anna', rank: 'Scout'},
      currency: null,
    });
    expect((await getNotice(server, id)).commentCount).toBe(1);
  });

  it.each([
    [undefined, 'HUF'],
    ['eur', 'EUR'],
  ])('stores a salary given in %s as %s', async (typedCurrency, currency) => {
    const {id} = await createNotice(server);
    const fields = {
      kind: 'salary',
      salaryAmount: 28.5,
      salaryPeriod: 'hour',
      currency: typedCurrency,
    };

    expect(
      (await requestComment(server, await createUser(server), id, fields)).body,
    ).toMatchObject({salaryAmount: 28.5, salaryPeriod: 'hour', currency});
  });

  it.each([
    [{text: ' \u0000 '}, {text: 'required'}],
    [{text: 'a'.repeat(501)}, {text: 'tooLong'}],
    [{text: 'fuck you'}, {text: 'offensiveText'}],
    [{kind: 'salary', salaryAmount: 2400}, {salaryPeriod: 'required'}],
    [{kind: 'salary', salaryPeriod: 'hour'}, {salaryAmount: 'required'}],
    [
      {kind: 'salary', salaryAmount: 0, salaryPeriod: 'hour'},
      {salaryAmount: 'outOfRange'},
    ],
    [
      {kind: 'tip', salaryAmount: 2400, salaryPeriod: 'hour'},
      {kind: 'invalid'},
    ],
  ])('names the invalid field (%#)', async (fields, fieldErrors) => {
    const {id} = await createNotice(server);

    expect(
      (await requestComment(server, await createUser(server), id, fields)).body
        .fieldErrors,
    ).toEqual(fieldErrors);
  });

  it.each([
    ['Filled', 201],
    ['Pending', 409],
  ])('on an own %s notice answers %i', async (status, expectedStatus) => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster, {status});

    expect((await requestComment(server, poster, id)).status).toBe(
      expectedStatus,
    );
  });

  it('creates nothing for a replay whose idempotency record has expired', async () => {
    const author = await createUser(server);
    const {id} = await createNotice(server);
    const original = await requestComment(server, author, id, {}, 'key');
    await server.query('DELETE FROM idempotency_records');

    expect((await requestComment(server, author, id, {}, 'key')).body).toEqual(
      original.body,
    );
  });
});

describe('GET /notices/{id}/comments', () => {
  it('pages from the newest', async () => {
    const author = await createUser(server);
    const {id} = await createNotice(server);
    const texts = Array.from(
      {length: 22},
      (_item, index) => `Comment ${index}`,
    );
    for (const text of texts) {
      server.clock.advance(1);
      await requestComment(server, author, id, {text});
    }

    const {body: first} = await server.request().get(`/notices/${id}/comments`);
    const {body: second} = await server
      .request()
      .get(`/notices/${id}/comments`)
      .query({cursor: first.nextCursor});

    expect(
      [...first.items, ...second.items].map(({text}: Comment) => text),
    ).toEqual(texts.toReversed());
  });

  it('omits a hidden comment', async () => {
    const {id} = await createNotice(server);
    await requestComment(server, await createUser(server), id);
    await server.query('UPDATE comments SET hidden = true');

    expect(
      (await server.request().get(`/notices/${id}/comments`)).body.items,
    ).toEqual([]);
  });

  it('is not found for a notice that the viewer cannot see', async () => {
    const {id} = await createNotice(server, undefined, {
      status: 'Hidden',
      status_before_hidden: 'Active',
    });

    expect((await server.request().get(`/notices/${id}/comments`)).status).toBe(
      404,
    );
  });
});
