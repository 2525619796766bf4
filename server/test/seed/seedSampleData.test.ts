import {expect, test} from 'vitest';
import {
  SAMPLE_PASSWORD,
  seedSampleData,
} from '../../dev/seed/seedSampleData.js';
import {listFeed} from '../feed/feedRequests.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

// One test, because rendering the photos takes several seconds.
test(
  'seeding twice leaves one set of notices and working logins',
  {timeout: 120_000},
  async () => {
    await seedSampleData(server.dependencies);
    await seedSampleData(server.dependencies);

    expect(await listFeed(server)).toHaveLength(13);
    await server
      .request()
      .post('/auth/password')
      .send({email: 'reka@example.com', password: SAMPLE_PASSWORD})
      .expect(200);
  },
);
