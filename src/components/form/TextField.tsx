import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import AppText, {MAX_FONT_SCALE} from '@/components/AppText';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import FieldError from './FieldError';
import FieldLabel from './FieldLabel';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
}

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon: Icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2.5 rounded-input border border-border bg-white pl-3.5',
          isFocused && 'border-brand',
          error !== undefined && 'border-danger',
        )}>
        {Icon && <Icon size={18} color={color.secondary} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={color.tertiary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            'min-h-12 min-w-0 flex-1 py-3 pl-0 font-regular text-[16px] text-primary',
            !trailing && 'pr-3.5',
            inputProps.multiline && 'min-h-28',
            className,
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="tertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
