import {useAtomValue} from 'jotai';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {CameraViewProps, LocalPhoto} from '@/adapters/types';

import {deviceStore, settingsAtom} from '../device/deviceStore';
import {photographScene} from './cameraScene';

export default function BrowserCameraView({
  ref,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const {cameraScene, cameraFileName} = useAtomValue(settingsAtom, {
    store: deviceStore,
  });
  const [frame, setFrame] = useState<LocalPhoto | null>(null);

  const showFrame = useEffectEvent((photo: LocalPhoto) => {
    setFrame(photo);
    onReady({hasFlash: true});
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    photographScene(cameraScene).then(showFrame, reportError);
  }, [cameraScene, cameraFileName]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => photographScene(cameraScene),
  }));

  return isActive && frame ? (
    <Image source={frame} resizeMode="cover" style={StyleSheet.absoluteFill} />
  ) : null;
}
