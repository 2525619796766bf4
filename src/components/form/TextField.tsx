import type {LucideIcon} from 'lucide-react-native';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';

import AppText, {MAX_FONT_SCALE} from '@/components/AppText';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import {FieldScrollContext} from './FieldScrollContext';
import {type FocusHandle, useDeferredFocus} from './useDeferredFocus';

export interface TextFieldProps extends TextInputProps {
  /** Its `focus` also scrolls the field and its error into view. */
  ref?: Ref<FocusHandle>;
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
  ref,
  label,
  isLabelHidden = false,
  hint,
  error,
  icon: Icon,
  trailing,
  className,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isFocusedByForm, setIsFocusedByForm] = useState(false);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const scrollToField = useContext(FieldScrollContext);

  const scrollIntoView = useCallback(() => {
    if (fieldRef.current !== null) {
      scrollToField?.(fieldRef.current);
    }
  }, [scrollToField]);

  useDeferredFocus(ref, () => {
    inputRef.current?.focus();
    setIsFocusedByForm(true);
    scrollIntoView();
  });

  // An opening keyboard scrolls to the caret, which can leave the error covered.
  useEffect(() => {
    if (!isFocusedByForm) {
      return;
    }
    const subscription = KeyboardEvents.addListener(
      'keyboardDidShow',
      scrollIntoView,
    );
    return () => subscription.remove();
  }, [isFocusedByForm, scrollIntoView]);

  return (
    <View ref={fieldRef} collapsable={false} className="gap-1.5">
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2.5 rounded-input border border-border bg-white pl-3.5',
          isFocused && 'border-brand',
          error !== undefined && 'border-danger',
        )}>
        {Icon && <Icon size={18} color={color.secondary} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={color.tertiary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChange={event => {
            setIsFocusedByForm(false);
            onChange?.(event);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setIsFocusedByForm(false);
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
