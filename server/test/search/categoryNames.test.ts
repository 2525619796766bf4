import {describe, expect, test} from 'vitest';
import {
  createNoticeSeries,
  listFeed,
  listTitles,
} from '../feed/feedRequests.js';
import {createNotice} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('a search for the name of a category', () => {
  test.each(['cleaning', 'Takarítás', 'praca sprzatanie'])(
    '%s finds the notices of that category',
    async q => {
      await createNotice(server, undefined, {
        title: 'Help wanted',
        category: 'cleaning',
      });
      await createNotice(server, undefined, {
        title: 'Unrelated sign',
        category: 'retail',
      });

      expect(await listTitles(server, {q})).toEqual(['Help wanted']);
    },
  );

  test('does not override the category filter', async () => {
    await createNotice(server, undefined, {
      title: 'Help wanted',
      category: 'cleaning',
    });

    expect(
      await listFeed(server, {q: 'cleaning', categories: 'retail'}),
    ).toEqual([]);
  });

  test('pages through matches of the text and of the category, each once and newest first', async () => {
    await createNoticeSeries(server, {
      count: 25,
      title: 'Help wanted',
      category: 'cleaning',
    });
    await createNoticeSeries(server, {
      count: 25,
      title: 'Cleaning job',
      category: 'cleaning',
    });
    await createNoticeSeries(server, {
      count: 25,
      title: 'Cleaning job',
      category: 'office',
      intervalMs: 3,
    });

    expect(await listFeed(server, {q: 'cleaning'})).toEqual(
      await listFeed(server),
    );
  });
});
