import {render} from '@testing-library/react-native';
import {createRef, type RefObject} from 'react';
import {
  Camera,
  type CameraRef,
  type CameraViewProps,
} from 'react-native-vision-camera';

import type {CameraHandle} from '@/adapters/types';

import NativeCameraView from './NativeCameraView';

const mockCapturePhotoToFile = jest.fn(() =>
  Promise.resolve({filePath: '/cache/sign.jpg'}),
);

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: () => ({capturePhotoToFile: mockCapturePhotoToFile}),
}));

const handleRef = createRef<CameraHandle>();
const onReady = jest.fn();
const onError = jest.fn();

function renderCamera({hasFlash}: {hasFlash: boolean}): CameraViewProps {
  render(
    <NativeCameraView
      ref={handleRef}
      isActive
      onReady={onReady}
      onError={onError}
    />,
  );
  const [cameraProps] = (Camera as unknown as jest.Mock).mock.lastCall as [
    CameraViewProps,
  ];
  (cameraProps.ref as RefObject<CameraRef>).current = {
    controller: {device: {hasFlash}},
  } as CameraRef;
  return cameraProps;
}

beforeEach(() => jest.clearAllMocks());

it.each([true, false])(
  'reports hasFlash %s once the camera starts',
  hasFlash => {
    renderCamera({hasFlash}).onStarted?.();

    expect(onReady).toHaveBeenCalledWith({hasFlash});
  },
);

it('reports a camera that cannot start', () => {
  const error = new Error('No CameraDevice exists');

  renderCamera({hasFlash: false}).onError?.(error);

  expect(onError).toHaveBeenCalledWith(error);
});

it('returns the photo as a file URI', async () => {
  renderCamera({hasFlash: true});

  expect(await handleRef.current?.takePhoto({isFlashOn: false})).toEqual({
    uri: 'file:///cache/sign.jpg',
  });
});

it.each([
  {isFlashOn: true, hasFlash: true, flashMode: 'on'},
  {isFlashOn: false, hasFlash: true, flashMode: 'off'},
  {isFlashOn: true, hasFlash: false, flashMode: 'off'},
])(
  'uses flashMode $flashMode for isFlashOn $isFlashOn and hasFlash $hasFlash',
  async ({isFlashOn, hasFlash, flashMode}) => {
    renderCamera({hasFlash});

    await handleRef.current?.takePhoto({isFlashOn});

    expect(mockCapturePhotoToFile).toHaveBeenCalledWith({flashMode}, {});
  },
);
