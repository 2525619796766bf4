import {screen, waitFor} from '@testing-library/react-native';

import type {Notice, OcrResult} from '@/api/generated/api';

import {buildNotice, buildProfile} from '../support/fixtures';
import type {MemoryDeviceOptions} from '../support/memoryDevice';
import {createTestApp, type TestApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/steps';

const PROFILE = buildProfile();

export const OCR_RESULT: OcrResult = {
  text: 'Barista wanted\n06 30 123 4567',
  phones: ['+36301234567'],
  emails: ['jobs@example.com'],
  suggestedTitle: 'Barista wanted',
  suggestedCategory: 'hospitality',
};

export const buildOwnNotice = (overrides: Partial<Notice> = {}): Notice =>
  buildNotice({posterId: PROFILE.id, ...overrides});

/** A signed-in user, and a server that reads the sign and publishes `notice`. */
export async function createCaptureApp(
  device?: MemoryDeviceOptions,
  notice = buildOwnNotice(),
): Promise<TestApp> {
  const app = await createTestApp({profile: PROFILE, device});
  app.server.onPost('/ocr').reply(200, OCR_RESULT);
  app.server.onPost('/notices').reply(201, buildOwnNotice({status: 'Pending'}));
  app.server.onGet(`/notices/${notice.id}`).reply(200, notice);
  return app;
}

export async function openCamera(): Promise<void> {
  await openTab('Snap a sign');
}

export async function photographSign(): Promise<void> {
  await openCamera();
  await pressButton('Take photo');
  await screen.findByRole('heading', {name: 'Review & publish'});
}

export async function waitForValue(
  label: string,
  value: string,
): Promise<void> {
  await waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveDisplayValue(value),
  );
}

/** The multipart bodies of the app's requests to publish. */
export function listUploads({server}: TestApp): unknown[] {
  return server.history.post
    .filter(({url}) => url === '/notices')
    .map(({data}): unknown => data);
}
