import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import NameForm from '@/components/account/NameForm';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useProfile} from '@/hooks/useProfile';
import type {RootScreenProps} from '@/navigation/types';

export default function EditNameScreen({
  navigation,
}: RootScreenProps<'EditName'>): ReactElement {
  const {t} = useTranslation();
  const {data: profile} = useProfile();
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <SafeAreaScreen>
      <ScreenHeader />
      <NameForm
        initialName={profile?.displayName ?? ''}
        submitLabel={t('common.save')}
        onSaved={closeScreen}
      />
    </SafeAreaScreen>
  );
}
