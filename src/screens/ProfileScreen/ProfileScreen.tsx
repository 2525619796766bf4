import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import StorefrontIllustration from '@/assets/illustrations/storefront.svg';
import {userIdAtom} from '@/atoms/session';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import SignInInvitation from '@/components/SignInInvitation';
import {useProfile} from '@/hooks/useProfile';

import HeaderSection from './sections/HeaderSection';
import SignsSection from './sections/SignsSection';

export default function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const userId = useAtomValue(userIdAtom);
  const {data: profile} = useProfile();
  return (
    <SafeAreaScreen safeEdges={[]} statusBarStyle="light-content">
      <HeaderSection profile={profile} />
      {userId === null ? (
        <SignInInvitation
          illustration={StorefrontIllustration}
          title={t('profile.guest.title')}
          description={t('profile.guest.description')}
        />
      ) : (
        <SignsSection profile={profile} />
      )}
    </SafeAreaScreen>
  );
}
