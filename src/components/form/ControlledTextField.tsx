import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import TextField, {type TextFieldProps} from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form. Error messages arrive translated. */
export default function ControlledTextField<
  Values extends FieldValues,
  Output = Values,
>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
