import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';
import Touchable from './Touchable';

/** With more options, equal widths wrap the longer labels on a narrow screen. */
const MAX_EQUAL_WIDTH_OPTIONS = 3;

interface SegmentedControlProps<Value extends string | number> {
  role: 'tablist' | 'radiogroup';
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string | number>({
  role,
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role}
      aria-label={label}
      className="flex-row rounded-input bg-surface px-0.5">
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            {...(role === 'tablist'
              ? {role: 'tab', 'aria-selected': isSelected}
              : {role: 'radio', 'aria-checked': isSelected})}
            onPress={() => onChange(option)}
            className={mergeClassNames(
              'min-h-11 px-0.5 py-1',
              options.length > MAX_EQUAL_WIDTH_OPTIONS ? 'flex-auto' : 'flex-1',
            )}>
            <View
              className={mergeClassNames(
                'grow justify-center rounded-[9px] border border-transparent',
                isSelected && 'border-border bg-white',
              )}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'secondary'}
                className="text-center">
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
