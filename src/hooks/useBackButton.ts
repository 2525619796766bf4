import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';

/**
 * While `onBack` is defined, the screen stays open: Android's back button calls
 * `onBack`, and the iOS back swipe, which would skip it, is off.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  const {backButton} = useAdapters();
  const navigation = useNavigation();
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !isActive});
  }, [isActive, navigation]);
  useEffect(
    () => (isActive ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isActive],
  );
}
