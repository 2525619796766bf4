import {StackActions, useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import ActionBar from '@/components/ActionBar';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {useFormatters} from '@/hooks/useFormatters';
import {
  confirmDuplicateAtom,
  dismissDuplicateAtom,
} from '@/offline/queue/actionAtoms';
import type {PublishAction} from '@/offline/types';

import ComparedSign from '../components/ComparedSign';

interface DuplicateSectionProps {
  action: PublishAction;
  photoUri: string | null;
  existingNotice: Notice;
}

export default function DuplicateSection({
  action,
  photoUri,
  existingNotice,
}: DuplicateSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAge} = useFormatters();
  const confirmDuplicate = useSetAtom(confirmDuplicateAtom);
  const dismissDuplicate = useSetAtom(dismissDuplicateAtom);
  const owner = existingNotice.posterId === action.userId ? 'own' : 'other';

  const openExistingNotice = (): void => {
    confirmDuplicate(action);
    navigation.dispatch(
      StackActions.replace('NoticeDetail', {noticeId: existingNotice.id}),
    );
  };

  return (
    <>
      <ScrollView contentContainerClassName="gap-2 px-5 pb-6">
        <AppText role="heading" aria-live="polite" variant="display">
          {t('review.duplicate.title')}
        </AppText>
        <AppText variant="subtitle" color="secondary">
          {t(`review.duplicate.${owner}.description`)}
        </AppText>
        <View className="mt-3 flex-row gap-3">
          <ComparedSign
            label={t('review.duplicate.newPhoto')}
            uri={photoUri}
            category={action.values.category}
            title={action.values.title}
            caption={formatAge(action.performedAt)}
          />
          <ComparedSign
            label={t('review.duplicate.existingPhoto')}
            uri={existingNotice.photoUrl}
            category={existingNotice.category}
            title={existingNotice.title}
            caption={formatAge(existingNotice.createdAt)}
          />
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          label={t(`review.duplicate.${owner}.confirm`)}
          onPress={openExistingNotice}
        />
        <Button
          variant="secondary"
          label={t('review.duplicate.dismiss')}
          onPress={() => dismissDuplicate(action)}
        />
      </ActionBar>
    </>
  );
}
