import {getImageMetaData, Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {createNativePhotos} from './photos';

jest.mock('react-native-compressor', () => ({
  getImageMetaData: jest.fn(),
  Image: {compress: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = {uri: 'file:///cache/sign.heic'};
const photos = createNativePhotos({request: () => Promise.resolve('granted')});

beforeEach(() => jest.resetAllMocks());

describe('gallery', () => {
  it('returns the chosen photo', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [PHOTO]});

    expect(await photos.pickFromGallery()).toEqual(PHOTO);
  });

  it('asks for the original file, which has the GPS tags', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [PHOTO]});

    await photos.pickFromGallery();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      quality: 1,
      assetRepresentationMode: 'current',
    });
  });

  it('returns null on cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await photos.pickFromGallery()).toBeNull();
  });
});

describe('system camera', () => {
  it('returns the photo taken', async () => {
    jest.mocked(launchCamera).mockResolvedValue({assets: [PHOTO]});

    expect(await photos.takeWithSystemCamera()).toEqual(PHOTO);
  });

  it('rejects with the error code of the picker', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(photos.takeWithSystemCamera()).rejects.toThrow(
      'camera_unavailable',
    );
  });

  it('stays closed without the camera permission', async () => {
    const blockedPhotos = createNativePhotos({
      request: () => Promise.resolve('blocked'),
    });

    await expect(blockedPhotos.takeWithSystemCamera()).rejects.toThrow(
      'permission is blocked',
    );
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('compression', () => {
  it('limits both sides', async () => {
    jest.mocked(Image.compress).mockResolvedValue('file:///cache/small.jpg');

    await photos.compress(PHOTO, 2048);

    expect(Image.compress).toHaveBeenCalledWith(
      PHOTO.uri,
      expect.objectContaining({maxWidth: 2048, maxHeight: 2048}),
    );
  });

  it.each(['file:/cache/small.jpg', 'file:///cache/small.jpg'])(
    'turns the result %s into a standard file URI',
    async outputUri => {
      jest.mocked(Image.compress).mockResolvedValue(outputUri);

      expect(await photos.compress(PHOTO, 2048)).toEqual({
        uri: 'file:///cache/small.jpg',
      });
    },
  );

  it('never hands the compressor a file that cannot be decoded', async () => {
    jest.mocked(getImageMetaData).mockRejectedValue(new Error('NO_PROPERTIES'));

    await expect(photos.compress(PHOTO, 2048)).rejects.toThrow('NO_PROPERTIES');
    expect(Image.compress).not.toHaveBeenCalled();
  });
});
