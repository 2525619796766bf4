import {get as readRecord, set as writeRecord} from 'idb-keyval';
import {createStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import type {Unsubscribe} from '@/adapters/types';

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceEvent,
  type DeviceSettings,
  type DeviceSettingsPatch,
  mergeDeviceSettings,
} from './deviceSettings';

const MAX_EVENT_COUNT = 30;
const CAMERA_FILE_KEY = 'device:cameraFile';
const LINK_CHANNEL_NAME = 'device:links';

// The developer panel and the app run in separate documents. These atoms stay
// equal in both, because jotai follows the browser's `storage` event.
export const settingsAtom = atomWithStorage(
  DEVICE_SETTINGS_KEY,
  DEFAULT_DEVICE_SETTINGS,
  undefined,
  {getOnInit: true},
);
export const eventsAtom = atomWithStorage<DeviceEvent[]>(
  'device:events',
  [],
  undefined,
  {getOnInit: true},
);
export const deviceStore = createStore();

export function getSettings(): DeviceSettings {
  return deviceStore.get(settingsAtom);
}

export function updateSettings(patch: DeviceSettingsPatch): void {
  deviceStore.set(settingsAtom, mergeDeviceSettings(getSettings(), patch));
}

export function subscribeToSettings(listener: () => void): Unsubscribe {
  return deviceStore.sub(settingsAtom, listener);
}

export function getEvents(): DeviceEvent[] {
  return deviceStore.get(eventsAtom);
}

export function recordEvent(event: DeviceEvent): void {
  deviceStore.set(eventsAtom, [...getEvents(), event].slice(-MAX_EVENT_COUNT));
}

export async function setCameraFile(file: File): Promise<void> {
  await writeRecord(CAMERA_FILE_KEY, file);
  updateSettings({cameraScene: 'file', cameraFileName: file.name});
}

export function getCameraFile(): Promise<File | undefined> {
  return readRecord<File>(CAMERA_FILE_KEY);
}

export function deliverLink(url: string): void {
  const channel = new BroadcastChannel(LINK_CHANNEL_NAME);
  channel.postMessage(url);
  channel.close();
}

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  const channel = new BroadcastChannel(LINK_CHANNEL_NAME);
  channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
  return () => channel.close();
}
