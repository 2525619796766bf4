import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {publishNotice} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function getPage(
  id: string,
  status = 200,
  language = 'en',
): Promise<string> {
  const response = await server
    .request()
    .get(`/n/${id}`)
    .set('Accept-Language', language)
    .expect('Content-Type', /^text\/html/)
    .expect(status);
  return response.text;
}

test('describes the notice in Open Graph tags', async () => {
  const {id, title, photoUrl, shareUrl} = await publishNotice(
    server,
    await createUser(server),
  );

  const html = await getPage(id);

  expect(html).toContain(`<meta property="og:title" content="${title}">`);
  expect(html).toContain(`<meta property="og:image" content="${photoUrl}">`);
  expect(html).toContain(`<meta property="og:url" content="${shareUrl}">`);
});

test('asks not to be indexed', async () => {
  expect(await getPage((await createNotice(server)).id)).toContain(
    '<meta name="robots" content="noindex">',
  );
});

test('links into the app', async () => {
  const {id} = await createNotice(server);

  expect(await getPage(id)).toContain(`href="vitrina://n/${id}"`);
});

test("names the operator's address", async () => {
  expect(await getPage((await createNotice(server)).id)).toContain(
    'href="mailto:operator@example.com"',
  );
});

test('links to the contacts, with the address encoded', async () => {
  const {id} = await createNotice(server, undefined, {
    phones: ['+442079460123'],
    emails: ['a?cc=b@example.com'],
  });

  const html = await getPage(id);

  expect(html).toContain('href="tel:+442079460123">+44 20 7946 0123<');
  expect(html).toContain('href="mailto:a%3Fcc%3Db@example.com"');
});

test.each(['Filled', 'Expired'])(
  'says that a notice is %s, and offers no call',
  async status => {
    const {id} = await createNotice(server, undefined, {
      status,
      phones: ['+442079460123'],
    });

    const html = await getPage(id);

    expect(html).toContain(`>${status}<`);
    expect(html).not.toContain('tel:');
  },
);

test.each([
  ['hu-HU,hu;q=0.9,en;q=0.8', 'Megnyitás a Vitrinában'],
  ['de,pl;q=0.5', 'Otwórz w Vitrinie'],
  ['ja', 'Open in Vitrina'],
])('answers Accept-Language %s', async (language, expected) => {
  expect(
    await getPage((await createNotice(server)).id, 200, language),
  ).toContain(expected);
});

test.each(['title', 'body', 'business_name'])(
  'shows markup in the %s as text',
  async column => {
    const {id} = await createNotice(server, undefined, {
      [column]: '"><script>{{language}}',
    });

    const html = await getPage(id);

    expect(html).toContain('&quot;&gt;&lt;script&gt;{{language}}');
    expect(html).not.toContain('<script>');
  },
);

test.each([
  {status: 'Pending'},
  {status: 'Deleted'},
  {status: 'Hidden', status_before_hidden: 'Active'},
  {status: 'Rejected', rejection_reason: 'reportUpheld'},
])('is a 404 page for a $status notice', async columns => {
  const {id} = await createNotice(server, undefined, columns);

  expect(await getPage(id, 404)).not.toContain('Waiter wanted');
});

test.each(['deleted_at', 'suspended_at'])(
  "is a 404 page once the poster's %s is set",
  async column => {
    const {id} = await createNotice(
      server,
      await createUser(server, {[column]: new Date()}),
    );

    expect(await getPage(id, 404)).not.toContain('Waiter wanted');
  },
);

test.each([randomUUID(), 'mistyped'])(
  'is a 404 page for an unknown id (%#)',
  async id => {
    expect(await getPage(id, 404)).toContain('This sign isn’t available');
  },
);
