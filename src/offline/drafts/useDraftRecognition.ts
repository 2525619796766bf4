import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {ApiError} from '@/api/errors';
import {recognizeSign} from '@/api/generated/api';
import type {RequestOptions} from '@/api/sendRequest';
import {adaptersAtom} from '@/atoms/adapters';
import type {AppStore} from '@/atoms/createAppStore';
import {originAtom} from '@/atoms/origin';
import {useIsOnline} from '@/hooks/useIsOnline';

import {createFailure} from '../queue/actionRules';
import {loadUploadPart, UPLOAD_TIMEOUT_MS} from '../storedPhotos';
import type {Draft} from '../types';
import {updateDraftAtom} from './draftAtoms';
import {convertOcrResult, needsRecognition} from './draftRules';

const isPhotoError = (error: unknown): boolean =>
  error instanceof ApiError && error.code.startsWith('photo');

async function recognizeDraft(
  store: AppStore,
  draft: Draft,
  options: RequestOptions,
): Promise<null> {
  const {files, locale} = store.get(adaptersAtom);
  // Until the pin is placed, the user's own area is the best guess at the country.
  const source = draft.values.position ?? store.get(originAtom);
  const position = source && {lat: source.lat, lng: source.lng};
  try {
    const photo = await loadUploadPart(files, draft.id);
    const result = await recognizeSign(
      {photo, region: locale.getRegion(), ...position},
      {...options, timeout: UPLOAD_TIMEOUT_MS},
    );
    store.set(updateDraftAtom, draft.id, ({suggestion}) => ({
      suggestion: {...suggestion, ...convertOcrResult(result)},
      recognition: {status: 'done', position, hasText: result.text !== ''},
    }));
  } catch (error) {
    if (!isPhotoError(error)) {
      throw error;
    }
    store.set(updateDraftAtom, draft.id, () => ({
      recognition: {status: 'failed', failure: createFailure(error)},
    }));
  }
  return null;
}

/**
 * Reads the draft's photo while it needs reading and the device is online. The
 * result goes to the draft; the query only shares the request and its status.
 */
export function useDraftRecognition(
  draft: Draft | undefined,
): UseQueryResult<null> {
  const store = useStore();
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['device', 'recognition', draft?.id, draft?.recognition],
    queryFn: draft
      ? ({signal}) => recognizeDraft(store, draft, {...api, signal})
      : skipToken,
    enabled: isOnline && draft !== undefined && needsRecognition(draft),
    staleTime: 0,
  });
}
