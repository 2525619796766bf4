import type {
  Coordinates,
  LocalNotification,
  PermissionName,
  PermissionStatus,
} from '@/adapters/types';

export type SampleSignName = 'hungarian' | 'polish' | 'english';

export type CameraScene = SampleSignName | 'file' | 'unavailable';

/** The state of the phone that the browser adapters simulate. */
export interface DeviceSettings {
  /** Null: the GPS finds no fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status that a `requestable` permission takes when it is requested. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
  isOnline: boolean;
  region: string;
  language: string;
  cameraScene: CameraScene;
  /** Name of the file shown while `cameraScene` is `file`. */
  cameraFileName: string | null;
}

export type DeviceSettingsPatch = Partial<
  Omit<DeviceSettings, 'permissions' | 'promptAnswers'> & {
    permissions: Partial<DeviceSettings['permissions']>;
    promptAnswers: Partial<DeviceSettings['promptAnswers']>;
  }
>;

/** Something that the app handed to the operating system. */
export type DeviceEvent =
  | {type: 'openUrl' | 'shareUrl'; url: string}
  | {type: 'openSettings'}
  | {type: 'notification'; notification: LocalNotification}
  | {type: 'crashReport'; message: string};

/** Scripts control the simulated phone through `window.simulatedDevice`. */
interface SimulatedDeviceHandle {
  updateSettings(patch: DeviceSettingsPatch): void;
  setCameraFile(file: File): Promise<void>;
  /** Delivers a link to the running app, as a tap in another app does. */
  deliverLink(url: string): void;
  getEvents(): DeviceEvent[];
}

declare global {
  interface Window {
    simulatedDevice: SimulatedDeviceHandle;
  }
}

export const DEVICE_SETTINGS_KEY = 'device:settings';

export const POSITIONS = {
  budapest: {lat: 47.5009, lng: 19.0593},
  budapestTwoKmAway: {lat: 47.5189, lng: 19.0593},
  warsaw: {lat: 52.2319, lng: 21.0067},
  london: {lat: 51.5136, lng: -0.1365},
} satisfies Record<string, Coordinates>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  position: POSITIONS.budapest,
  accuracyMeters: 12,
  permissions: {
    camera: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
  },
  promptAnswers: {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
  },
  isOnline: true,
  region: 'HU',
  language: 'en',
  cameraScene: 'hungarian',
  cameraFileName: null,
};

export function mergeDeviceSettings(
  settings: DeviceSettings,
  patch: DeviceSettingsPatch,
): DeviceSettings {
  return {
    ...settings,
    ...patch,
    permissions: {...settings.permissions, ...patch.permissions},
    promptAnswers: {...settings.promptAnswers, ...patch.promptAnswers},
  };
}
