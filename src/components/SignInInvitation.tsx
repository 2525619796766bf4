import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import EmptyState from './EmptyState';

type SignInInvitationProps = Omit<ComponentProps<typeof EmptyState>, 'action'>;

/** What a guest sees on a tab that needs an account. */
export default function SignInInvitation(
  props: SignInInvitationProps,
): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        {...props}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScrollView>
  );
}
