import {useAtomValue, useStore} from 'jotai';
import {type ReactElement, useEffect} from 'react';

import ResumeDraftSheet from '@/modals/ResumeDraftSheet';

import {needsRecognition} from './drafts/draftRules';
import {useDraftRecognition} from './drafts/useDraftRecognition';
import {draftsAtom} from './outboxAtoms';
import {startPhotoCleanup} from './storedPhotos';
import {useQueueRunner} from './useQueueRunner';

/** Sends the queue, reads the drafts, deletes unused photos and offers an interrupted Review. */
export default function OutboxEffects(): ReactElement {
  const store = useStore();
  useQueueRunner();
  // One at a time, because parallel uploads would starve each other on a weak signal.
  useDraftRecognition(useAtomValue(draftsAtom).find(needsRecognition));
  useEffect(() => startPhotoCleanup(store), [store]);
  return <ResumeDraftSheet />;
}
