import {getImageMetaData, Image} from 'react-native-compressor';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {
  LocalPhoto,
  PermissionsAdapter,
  PhotoAdapter,
} from '@/adapters/types';

const JPEG_QUALITY = 0.85;

/** The picker reports failures in its response and never rejects. */
function readPickerResponse(response: ImagePickerResponse): LocalPhoto | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(
      `The image picker returned no photo; errorCode is ${response.errorCode}`,
    );
  }
  return {uri};
}

async function compressPhoto(
  {uri}: LocalPhoto,
  maxSidePixels: number,
): Promise<LocalPhoto> {
  // Rejects for a file that iOS cannot decode. Compressing such a file raises
  // an Objective-C exception instead, which ends the app.
  await getImageMetaData(uri);

  const outputUri = await Image.compress(uri, {
    // `manual` enlarges small photos and decodes large ones at full size.
    compressionMethod: 'auto',
    maxWidth: maxSidePixels,
    maxHeight: maxSidePixels,
    quality: JPEG_QUALITY,
    output: 'jpg',
  });
  // Android returns `file:/path`, which the file system library misreads.
  return {uri: outputUri.replace(/^file:\/+/, 'file:///')};
}

export function createNativePhotos(
  permissions: Pick<PermissionsAdapter, 'request'>,
): PhotoAdapter {
  return {
    async pickFromGallery() {
      // Resizing or converting the photo here would drop its GPS tags.
      return readPickerResponse(
        await launchImageLibrary({
          mediaType: 'photo',
          quality: 1,
          assetRepresentationMode: 'current',
        }),
      );
    },
    async takeWithSystemCamera() {
      // The picker asks for nothing: without the permission it fails on Android
      // and shows a black viewfinder on iOS.
      const status = await permissions.request('camera');
      if (status !== 'granted') {
        throw new Error(`The camera permission is ${status}`);
      }
      return readPickerResponse(await launchCamera({mediaType: 'photo'}));
    },
    compress: compressPhoto,
  };
}
