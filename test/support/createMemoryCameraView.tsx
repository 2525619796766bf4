import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import {View} from 'react-native';

import type {CameraViewProps} from '@/adapters/types';

import type {MemoryDevice} from './memoryDevice';

export function createMemoryCameraView(
  device: MemoryDevice,
): ComponentType<CameraViewProps> {
  return function MemoryCameraView({
    ref,
    isActive,
    onReady,
    onError,
  }: CameraViewProps): ReactElement | null {
    const startCamera = useEffectEvent(() =>
      device.cameraPhoto
        ? onReady({hasFlash: true})
        : onError(new Error('device.cameraPhoto is null')),
    );

    useEffect(() => {
      startCamera();
    }, []);

    useImperativeHandle(ref, () => ({
      async takePhoto(options) {
        if (device.cameraPhoto === null) {
          throw new Error('device.cameraPhoto is null');
        }
        device.captures.push(options);
        return device.cameraPhoto;
      },
    }));

    return isActive ? <View testID="viewfinder" /> : null;
  };
}
