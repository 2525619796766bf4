import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';

/** While `onBack` is defined, Android's back button calls it and the screen stays open. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const {backButton} = useAdapters();
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(
    () => (isActive ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isActive],
  );
}
