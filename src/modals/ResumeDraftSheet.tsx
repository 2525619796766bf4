import {useNavigation} from '@react-navigation/native';
import {useAtomValue, useStore} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {userIdAtom} from '@/atoms/session';
import {updateDraftAtom} from '@/offline/drafts/draftAtoms';
import {draftsAtom} from '@/offline/outboxAtoms';

import ConfirmSheet from './ConfirmSheet';

/** Offers the Review that was open when the app was killed or the session ended. */
export default function ResumeDraftSheet(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const userId = useAtomValue(userIdAtom);
  const [draftId, setDraftId] = useState<string>();

  useEffect(() => {
    setDraftId(store.get(draftsAtom).find(({isOpen}) => isOpen)?.id);
  }, [store, userId]);

  const closeSheet = (): void => {
    if (draftId !== undefined) {
      store.set(updateDraftAtom, draftId, () => ({isOpen: false}));
    }
    setDraftId(undefined);
  };

  return (
    <ConfirmSheet
      isVisible={draftId !== undefined}
      onClose={closeSheet}
      title={t('review.resume.title')}
      description={t('review.resume.description')}
      confirmLabel={t('review.resume.confirm')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        closeSheet();
        if (draftId !== undefined) {
          navigation.navigate('Review', {draftId});
        }
      }}
    />
  );
}
