import type {LocalPhoto} from '@/adapters/types';

export function createLocalPhoto(blob: Blob): LocalPhoto {
  return {uri: URL.createObjectURL(blob)};
}

export async function readPhotoBlob(photo: LocalPhoto): Promise<Blob> {
  const response = await fetch(photo.uri);
  return response.blob();
}
