import {type ReactElement, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraRef,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '@/adapters/types';

export default function NativeCameraView({
  ref,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  const hasFlash = (): boolean =>
    cameraRef.current?.controller?.device.hasFlash ?? false;

  useImperativeHandle(ref, () => ({
    async takePhoto({isFlashOn}) {
      // The library throws for `on` when the camera has no flash.
      const flashMode = isFlashOn && hasFlash() ? 'on' : 'off';
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode}, {});
      return {uri: `file://${filePath}`};
    },
  }));

  // Given a position, the library calls `onError` when there is no such camera;
  // `useCameraDevice` returns undefined both then and while it loads.
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({hasFlash: hasFlash()})}
      onError={onError}
    />
  );
}
