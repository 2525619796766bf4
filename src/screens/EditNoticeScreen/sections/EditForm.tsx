import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {Notice} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {showSubmitError} from '@/components/form/showSubmitError';
import ZoomablePhoto from '@/components/notice/ZoomablePhoto';
import NoticeForm from '@/components/noticeForm/NoticeForm';
import {replaceOutdatedContacts} from '@/components/noticeForm/replaceOutdatedContacts';
import {useNoticeForm} from '@/components/noticeForm/useNoticeForm';
import DiscardChangesSheet from '@/modals/DiscardChangesSheet';
import {listChangedFields} from '@/offline/drafts/draftRules';

import {useUpdateNotice} from '../hooks/useUpdateNotice';
import {createNoticeUpdate, getNoticeValues} from '../noticeUpdate';

export default function EditForm({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {locale} = useAdapters();
  const {
    mutate: updateNotice,
    isPending,
    isSuccess,
  } = useUpdateNotice(notice.id);
  const [initialValues] = useState(() => getNoticeValues(notice));
  const form = useNoticeForm(initialValues);
  const changedFields = useWatch({
    control: form.control,
    compute: values => listChangedFields(initialValues, values),
  });

  const submitForm = form.handleSubmit(typedValues => {
    const values = replaceOutdatedContacts(
      typedValues,
      initialValues,
      locale.getRegion(),
    );
    // The indexes in the server's field errors do not count blank rows.
    form.setValue('phones', values.phones);
    form.setValue('emails', values.emails);
    updateNotice(createNoticeUpdate(initialValues, values), {
      onError: error => showSubmitError(t, form, error),
    });
  });

  // Leaving waits for the render that lifts the discard guard.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  const isPosterEditing = notice.claimOwnerId === null;
  const willClearVotes =
    isPosterEditing &&
    notice.openVotes > 0 &&
    (changedFields.includes('phones') || changedFields.includes('emails'));

  return (
    <>
      <NoticeForm
        control={form.control}
        header={
          <View className="flex-row items-center gap-3.5">
            <ZoomablePhoto
              uri={notice.photoUrl}
              category={notice.category}
              size={84}
              label={t('review.zoomPhoto')}
            />
            <View className="flex-1 gap-0.5">
              <AppText variant="bodyStrong">
                {t('review.edit.photoFixed')}
              </AppText>
              <AppText variant="caption" color="secondary">
                {t(
                  isPosterEditing
                    ? 'review.edit.posterHint'
                    : 'review.edit.ownerHint',
                )}
              </AppText>
            </View>
          </View>
        }
        footer={
          <>
            {willClearVotes && (
              <AppText aria-live="polite" variant="caption" color="uncertain">
                {t('review.edit.clearsVotes', {count: notice.openVotes})}
              </AppText>
            )}
            <Button
              label={t('common.save')}
              isLoading={isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      />
      <DiscardChangesSheet
        hasChanges={changedFields.length > 0 && !isSuccess}
      />
    </>
  );
}
