import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {LocalPhoto, PositionFix} from '@/adapters/types';
import {
  createDraftAtom,
  type DraftPosition,
  updateDraftAtom,
} from '@/offline/drafts/draftAtoms';
import {showToast} from '@/utils/showToast';

import {convertFix, readExifPosition} from '../photoPosition';

/** The server reads signs at this size, so more pixels only slow the upload. */
const MAX_SIDE_PIXELS = 2048;

type TakePhoto = () => Promise<LocalPhoto | null>;

interface DraftCapture {
  captureWithCamera: (takePhoto: TakePhoto) => void;
  captureFromGallery: () => void;
  isBusy: boolean;
}

/** Turns a photo into a stored draft and opens Review. */
export function useDraftCapture(
  latestFix: PositionFix | undefined,
  replacedDraftId: string | undefined,
): DraftCapture {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {photos, files, location} = useAdapters();
  const createDraft = useSetAtom(createDraftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  // `isBusy` disables the buttons only at the next render, after an instant second tap.
  const isCapturingRef = useRef(false);

  async function openDraft(
    photo: LocalPhoto,
    position: DraftPosition,
  ): Promise<string> {
    const compressed = await photos.compress(photo, MAX_SIDE_PIXELS);
    const draftId = await createDraft(compressed, position, replacedDraftId);
    navigation.navigate('Review', {draftId}, {pop: true});
    return draftId;
  }

  /** A fix can take many seconds, so Review opens first and the pin follows. */
  async function improvePosition(
    draftId: string,
    capturedAt: number,
  ): Promise<void> {
    const fix = await location.getCurrentPosition().catch(() => undefined);
    if (fix !== undefined) {
      const {position, isPositionUncertain} = convertFix(fix, capturedAt);
      updateDraft(draftId, ({suggestion}) => ({
        suggestion: {...suggestion, position},
        isPositionUncertain,
      }));
    }
  }

  function startCapture(capture: () => void): void {
    if (!isCapturingRef.current) {
      isCapturingRef.current = true;
      capture();
    }
  }

  function endCapture(): void {
    isCapturingRef.current = false;
  }

  const cameraCapture = useMutation({
    mutationFn: async (takePhoto: TakePhoto) => {
      const photo = await takePhoto();
      if (photo === null) {
        return;
      }
      const capturedAt = Date.now();
      const position = convertFix(latestFix, capturedAt);
      const draftId = await openDraft(photo, position);
      if (position.position === null || position.isPositionUncertain) {
        void improvePosition(draftId, capturedAt);
      }
    },
    onError: () => showToast(t('capture.error.camera')),
    onSettled: endCapture,
  });

  const galleryCapture = useMutation({
    mutationFn: async () => {
      const photo = await photos.pickFromGallery();
      if (photo !== null) {
        await openDraft(photo, {
          position: await readExifPosition(await files.readBytes(photo)),
          isPositionUncertain: false,
        });
      }
    },
    onError: () => showToast(t('capture.error.gallery')),
    onSettled: endCapture,
  });

  return {
    captureWithCamera: takePhoto =>
      startCapture(() => cameraCapture.mutate(takePhoto)),
    captureFromGallery: () => startCapture(galleryCapture.mutate),
    isBusy: cameraCapture.isPending || galleryCapture.isPending,
  };
}
