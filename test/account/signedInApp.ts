import {screen} from '@testing-library/react-native';

import {buildNotice, buildProfile} from '../support/fixtures';
import type {MemoryDeviceOptions} from '../support/memoryDevice';
import {createTestApp, renderApp, type TestApp} from '../support/renderApp';
import {openTab} from '../support/steps';

export const profile = buildProfile({xp: 90});
export const notice = buildNotice();

export async function renderSignedInApp(
  device?: MemoryDeviceOptions,
): Promise<TestApp> {
  const app = await createTestApp({profile, device});
  app.server.onGet(`/notices/${notice.id}`).reply(200, notice);
  renderApp(app);
  return app;
}

export async function openProfile(): Promise<void> {
  await openTab('Profile');
  await screen.findByText('Test hunter');
}
