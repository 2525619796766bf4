import {useAtom} from 'jotai';
import {useEffect} from 'react';

import {useProfile} from '@/hooks/useProfile';

import {deletionRequestAtom} from './deletionAtoms';

/** A profile that loads after a deletion request shows that the server did not get the request. */
export function useDeletionRequestReset(): void {
  const {dataUpdatedAt} = useProfile();
  const [request, setRequest] = useAtom(deletionRequestAtom);
  useEffect(() => {
    if (request !== null && dataUpdatedAt > request.sentAt) {
      setRequest(null);
    }
  }, [dataUpdatedAt, request, setRequest]);
}
