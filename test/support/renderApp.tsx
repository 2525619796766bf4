import {render} from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type {Profile} from '@/api/generated/api';
import {createAppStore} from '@/atoms/createAppStore';
import {originAtom} from '@/atoms/origin';
import {startSessionAtom} from '@/atoms/session';

import App from '../../App';
import {
  createMemoryAdapters,
  type MemoryAdapters,
} from './createMemoryAdapters';
import {BUDAPEST} from './fixtures';
import type {MemoryDeviceOptions} from './memoryDevice';

export interface TestApp {
  adapters: MemoryAdapters;
  /** Answers the app's HTTP requests; an unhandled one gets an empty list. */
  server: MockAdapter;
}

interface TestAppOptions {
  /** Signs the user in; omit it for a guest. */
  profile?: Profile;
  isOnboarded?: boolean;
  device?: MemoryDeviceOptions;
}

/** Prepares a device and a server. Add handlers to `server`, then call `renderApp`. */
export async function createTestApp({
  profile,
  isOnboarded = true,
  device,
}: TestAppOptions = {}): Promise<TestApp> {
  const adapters = createMemoryAdapters(device);
  const server = new MockAdapter(axios);
  const store = createAppStore(adapters);
  if (isOnboarded) {
    store.set(originAtom, {...BUDAPEST, source: 'city', cityName: 'Budapest'});
  }
  if (profile !== undefined) {
    await store.set(startSessionAtom, {token: 'token', userId: profile.id});
    server.onGet('/me').reply(200, profile);
    server.onPatch('/me').reply(200, profile);
  }
  return {adapters, server};
}

/** Rendering the same TestApp again, after `screen.unmount()`, is a restart. */
export function renderApp({adapters, server}: TestApp): void {
  server.onGet(/./).reply(200, {items: [], nextCursor: null, unreadCount: 0});
  render(<App adapters={adapters} />);
}
