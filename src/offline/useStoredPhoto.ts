import {useQuery} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';

import {getPhotoFileName} from './storedPhotos';

/** The URI of a draft's or a publish action's photo; null while it loads or if it is gone. */
export function useStoredPhoto(ownerId: string): string | null {
  const {files} = useAdapters();
  const {data} = useQuery({
    queryKey: ['device', 'storedPhoto', ownerId],
    queryFn: () => files.getStoredPhoto(getPhotoFileName(ownerId)),
    staleTime: Infinity,
  });
  return data?.uri ?? null;
}
