import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceEvent,
  type DeviceSettingsPatch,
  mergeDeviceSettings,
} from '../../dev/device/deviceSettings';

/** Call before the first navigation. A reload keeps later changes. */
export async function presetDevice(
  page: Page,
  patch: DeviceSettingsPatch,
): Promise<void> {
  await page.addInitScript(
    ({key, settings}) => {
      if (localStorage.getItem(key) === null) {
        localStorage.setItem(key, JSON.stringify(settings));
      }
    },
    {
      key: DEVICE_SETTINGS_KEY,
      settings: mergeDeviceSettings(DEFAULT_DEVICE_SETTINGS, patch),
    },
  );
}

export function updateDevice(
  page: Page,
  patch: DeviceSettingsPatch,
): Promise<void> {
  return page.evaluate(
    changes => window.simulatedDevice.updateSettings(changes),
    patch,
  );
}

export async function setCameraFile(
  page: Page,
  filePath: string,
): Promise<void> {
  await page.evaluate(
    ({bytes, name}) =>
      window.simulatedDevice.setCameraFile(new File([bytes], name)),
    {
      bytes: new Uint8Array(await readFile(filePath)),
      name: path.basename(filePath),
    },
  );
}

export function getDeviceEvents(page: Page): Promise<DeviceEvent[]> {
  return page.evaluate(() => window.simulatedDevice.getEvents());
}
