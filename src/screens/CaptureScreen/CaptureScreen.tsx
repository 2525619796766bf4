import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import CameraIllustration from '@/assets/illustrations/camera.svg';
import {userIdAtom} from '@/atoms/session';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import SignInInvitation from '@/components/SignInInvitation';

import CameraSection from './sections/CameraSection';

export default function CaptureScreen(): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const isFocused = useIsFocused();

  if (isSignedIn) {
    return (
      <SafeAreaScreen statusBarStyle="light-content" className="bg-black">
        <CameraSection isFocused={isFocused} />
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
