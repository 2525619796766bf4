import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import FieldLabel from './FieldLabel';

interface ChipGroupProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled set of chips that wraps onto further lines. */
export default function ChipGroup({
  label,
  role,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View className="gap-0.5">
      <FieldLabel label={label} />
      <View
        role={role}
        aria-label={label}
        className="flex-row flex-wrap gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
