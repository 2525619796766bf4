import type {ReactElement} from 'react';

import AppText from '@/components/AppText';

export default function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
