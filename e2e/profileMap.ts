// Profiles a 2,000-pin map in a running preview, with generated pins and events.
// Usage: npx tsx e2e/profileMap.ts http://localhost:8080
import {EventEmitter, once} from 'node:events';

import {chromium, type Page, type WebSocketRoute} from '@playwright/test';

import type {MapPin, VoteChangedMessage} from '@/api/generated/api';

import {POSITIONS} from '../dev/device/deviceSettings';
import {findChromium} from './support/findChromium';
import {launchApp} from './support/launchApp';

const PIN_COUNT = 2000;
const GRID_COLUMN_COUNT = 40;
const EVENT_COUNT = 200;
/** Never contacted: the page's requests to it are answered below. */
const API_URL = 'http://localhost:3999';

const pins = Array.from({length: PIN_COUNT}, (_, index): MapPin => {
  const rowIndex = Math.floor(index / GRID_COLUMN_COUNT);
  return {
    id: `notice-${index}`,
    posterId: 'poster',
    lat: POSITIONS.budapest.lat + (rowIndex - 25) * 0.0007,
    lng: POSITIONS.budapest.lng + ((index % GRID_COLUMN_COUNT) - 20) * 0.0007,
    title: `Job ${index}`,
    category: 'retail',
    verified: false,
    openVotes: 0,
    filledVotes: 0,
  };
});

/** Each event changes a pin's colour, except the last, which removes its pin. */
const events = pins.slice(0, EVENT_COUNT).map(
  ({id}, index): VoteChangedMessage => ({
    type: 'vote.changed',
    noticeId: id,
    status: index === EVENT_COUNT - 1 ? 'Filled' : 'Active',
    openVotes: 1,
    filledVotes: 0,
    myVote: null,
    lastConfirmedAt: null,
  }),
);

/** Prints the cost of `startAction` up to the map showing `expectedJobCount`. */
async function measureStep(
  page: Page,
  name: string,
  expectedJobCount: number,
  startAction: () => void,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', {timeDomain: 'threadTicks'});
  const startTime = performance.now();
  startAction();
  await page
    .locator(`[aria-label="Map with ${expectedJobCount} jobs"]`)
    .waitFor();
  const elapsedMs = performance.now() - startTime;
  const {metrics} = await session.send('Performance.getMetrics');
  const scriptSeconds = metrics.find(
    metric => metric.name === 'ScriptDuration',
  );
  console.log(
    `${name}: ${Math.round(elapsedMs)} ms elapsed,`,
    `${Math.round((scriptSeconds?.value ?? 0) * 1000)} ms of script CPU,`,
    `${await page.locator('body *').count()} elements`,
  );
  await session.detach();
}

async function profileMap(previewUrl?: string): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader'],
  });
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: {width: 390, height: 844},
  });
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket(/\/realtime$/, route => (socket = route));
  const headers = {'Access-Control-Allow-Origin': '*'};
  await page.route(`${API_URL}/**`, route =>
    route.fulfill({headers, json: {items: [], nextCursor: null}}),
  );
  // The pins are held back until the map has loaded and asked for them.
  const signals = new EventEmitter();
  const pinsReleased = once(signals, 'release');
  await page.route(`${API_URL}/map?*`, async route => {
    await pinsReleased;
    await route.fulfill({headers, json: {pins, clusters: []}});
  });
  await launchApp(page, API_URL, {});
  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByText('Looking for jobs…').waitFor();

  await measureStep(page, `${PIN_COUNT} pins`, PIN_COUNT, () =>
    signals.emit('release'),
  );
  await measureStep(page, `${EVENT_COUNT} events`, PIN_COUNT - 1, () =>
    events.forEach(event => socket?.send(JSON.stringify(event))),
  );
  await browser.close();
}

void profileMap(process.argv[2]);
