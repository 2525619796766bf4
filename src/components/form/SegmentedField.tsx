import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import SegmentedControl from '@/components/SegmentedControl';

import FieldLabel from './FieldLabel';

export default function SegmentedField<Value extends string | number>(
  props: Omit<ComponentProps<typeof SegmentedControl<Value>>, 'role'>,
): ReactElement {
  return (
    <View className="gap-1.5">
      <FieldLabel label={props.label} />
      <SegmentedControl role="radiogroup" {...props} />
    </View>
  );
}
