import type {ReactElement} from 'react';

import AppText from '@/components/AppText';

export default function FieldLabel({label}: {label: string}): ReactElement {
  return (
    <AppText variant="caption" color="secondary" className="font-semibold">
      {label}
    </AppText>
  );
}
