import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import CameraIllustration from '@/assets/illustrations/camera.svg';
import {userIdAtom} from '@/atoms/session';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import SignInInvitation from '@/components/SignInInvitation';
import {useProfile} from '@/hooks/useProfile';

import CameraSection from './sections/CameraSection';
import SuspensionSection from './sections/SuspensionSection';

export default function CaptureScreen(): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const isFocused = useIsFocused();
  const {data: profile, refetch: refetchProfile} = useProfile();

  // No live event announces a suspension or its end.
  useEffect(() => {
    if (isFocused && isSignedIn) {
      void refetchProfile({cancelRefetch: false});
    }
  }, [isFocused, isSignedIn, refetchProfile]);

  if (isSignedIn) {
    return (
      <SafeAreaScreen statusBarStyle="light-content" className="bg-black">
        {profile?.isSuspended ? (
          <SuspensionSection />
        ) : (
          <CameraSection isFocused={isFocused} />
        )}
      </SafeAreaScreen>
    );
  }
  return (
    <SafeAreaScreen safeEdges={['top']}>
      <SignInInvitation
        illustration={CameraIllustration}
        title={t('capture.guest.title')}
        description={t('capture.guest.description')}
      />
    </SafeAreaScreen>
  );
}
