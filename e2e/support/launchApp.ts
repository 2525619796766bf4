import type {Page} from '@playwright/test';

import {
  type DeviceSettingsPatch,
  POSITIONS,
} from '../../dev/device/deviceSettings';
import type {TestUser} from './apiActions';
import {presetDevice} from './simulatedDevice';

export interface LaunchOptions {
  /** Starts signed in; omit it for a guest. */
  user?: TestUser;
  /** False starts at onboarding, with no permission granted yet. */
  isOnboarded?: boolean;
  device?: DeviceSettingsPatch;
  /** The link that launches the app. */
  link?: string;
}

function createStoredValues({
  user,
  isOnboarded = true,
  device,
}: LaunchOptions): Record<string, string> {
  const position = device?.position ?? POSITIONS.budapest;
  const origin = {...position, source: 'device', cityName: 'Budapest'};
  return {
    ...(isOnboarded && {'app:origin': JSON.stringify(origin)}),
    ...(user && {
      'app:sessionUserId': JSON.stringify(user.id),
      'secure:sessionToken': user.token,
    }),
  };
}

/** Installs and starts the app. `page.reload()` then restarts it with its storage intact. */
export async function launchApp(
  page: Page,
  apiUrl: string,
  options: LaunchOptions,
): Promise<void> {
  const {isOnboarded = true, device, link} = options;
  await presetDevice(page, {
    ...device,
    permissions: {
      ...(isOnboarded && {camera: 'granted', location: 'granted'}),
      ...device?.permissions,
    },
  });
  await page.addInitScript(values => {
    if (localStorage.getItem('isInstalled') === null) {
      Object.assign(localStorage, values, {isInstalled: 'true'});
    }
  }, createStoredValues(options));
  const query = new URLSearchParams({api: apiUrl, ...(link && {link})});
  await page.goto(`/?${query.toString()}`);
}
