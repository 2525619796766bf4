import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import SafeAreaScreen from '@/components/SafeAreaScreen';
import type {RootScreenProps} from '@/navigation/types';

import CameraSection from './sections/CameraSection';

/** The camera above Review. The draft stays unchanged until a new photo is stored. */
export default function RetakeScreen({
  route,
}: RootScreenProps<'Retake'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SafeAreaScreen statusBarStyle="light-content" className="bg-black">
      <CameraSection
        isFocused={isFocused}
        replacedDraftId={route.params.draftId}
      />
    </SafeAreaScreen>
  );
}
