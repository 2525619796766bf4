import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import AppText from '@/components/AppText';

export default function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  // iOS has no live regions, and Android does not announce one that has just mounted.
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
