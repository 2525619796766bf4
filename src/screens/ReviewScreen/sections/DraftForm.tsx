import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useStore} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import FieldError from '@/components/form/FieldError';
import NoticeForm from '@/components/noticeForm/NoticeForm';
import {replaceOutdatedContacts} from '@/components/noticeForm/replaceOutdatedContacts';
import {SHARE_XP} from '@/constant/xp';
import {
  publishDraftAtom,
  removeDraftAtom,
  updateDraftAtom,
} from '@/offline/drafts/draftAtoms';
import {listChangedFields} from '@/offline/drafts/draftRules';
import {draftsAtom} from '@/offline/outboxAtoms';
import type {Draft, ValidNoticeValues} from '@/offline/types';
import {showToast} from '@/utils/showToast';

import ContactCheckSheet from '../components/ContactCheckSheet';
import LeaveSheet from '../components/LeaveSheet';
import {useDraftForm} from '../hooks/useDraftForm';
import PhotoHeader from './PhotoHeader';

export default function DraftForm({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {locale} = useAdapters();
  const form = useDraftForm(draft);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const [isCheckingContacts, setIsCheckingContacts] = useState(false);
  const [isPinShown, setIsPinShown] = useState(false);

  usePreventRemove(true, ({data}) => {
    if (store.get(draftsAtom).some(({id}) => id === draft.id)) {
      setHeldAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  const leaveScreen = (): void => {
    setHeldAction(null);
    if (heldAction !== null) {
      navigation.dispatch(heldAction);
    }
  };

  const publishDraft = (values: ValidNoticeValues): void => {
    store.set(
      publishDraftAtom,
      draft.id,
      replaceOutdatedContacts(
        values,
        draft.bodyContacts ?? values,
        locale.getRegion(),
      ),
    );
    navigation.dispatch(
      StackActions.replace('PublishResult', {actionId: draft.id}),
    );
  };

  const isPinUncertain =
    draft.isPositionUncertain &&
    !listChangedFields(draft.appliedSuggestion, draft.values).includes(
      'position',
    );

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    const {phones, emails} = values;
    if (isPinUncertain && !isPinShown) {
      // The map may be below the fold, so the first press only brings it up.
      setIsPinShown(true);
      form.setFocus('position');
    } else if (draft.hasUnseenContacts && phones.length + emails.length > 0) {
      setIsCheckingContacts(true);
    } else {
      publishDraft(values);
    }
  });

  const retakePhoto = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Retake', {draftId: draft.id});
  };

  return (
    <>
      <NoticeForm
        control={form.control}
        isPositionUncertain={isPinUncertain}
        header={<PhotoHeader draft={draft} onRetake={retakePhoto} />}
        footer={
          <>
            <FieldError
              message={
                isPinUncertain && isPinShown ? t('review.checkPin') : undefined
              }
            />
            <Button
              label={t('review.publish')}
              accessory={
                <Badge
                  tone="accent"
                  label={t('common.xpGain', {points: SHARE_XP})}
                />
              }
              onPress={() => void submitForm()}
            />
          </>
        }
      />
      <LeaveSheet
        isVisible={heldAction !== null}
        onClose={() => setHeldAction(null)}
        onKeep={() => {
          store.set(updateDraftAtom, draft.id, () => ({isOpen: false}));
          showToast(t('review.leave.saved'));
          leaveScreen();
        }}
        onDiscard={() => {
          store.set(removeDraftAtom, draft.id);
          leaveScreen();
        }}
      />
      <ContactCheckSheet
        isVisible={isCheckingContacts}
        draft={draft}
        onClose={() => {
          store.set(updateDraftAtom, draft.id, () => ({
            hasUnseenContacts: false,
          }));
          setIsCheckingContacts(false);
        }}
        onConfirm={() => void form.handleSubmit(publishDraft)()}
      />
    </>
  );
}
