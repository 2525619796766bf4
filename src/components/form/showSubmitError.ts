import type {TFunction} from 'i18next';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {ApiError, getErrorMessage} from '@/api/errors';

/**
 * Shows the server's field errors beside their fields. Any other failure goes
 * to `formState.errors.root`, which the form renders above its button.
 */
export function showSubmitError<Values extends FieldValues>(
  t: TFunction,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError' | 'setFocus'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? error.fieldErrors : {},
  )
    .map(([path, code]) => ({path: path as FieldPath<Values>, code}))
    .filter(({path}) => form.getValues(path) !== undefined);
  const [firstError] = fieldErrors;
  if (firstError === undefined) {
    form.setError('root', {message: getErrorMessage(t, error)});
    return;
  }
  fieldErrors.forEach(({path, code}) =>
    form.setError(path, {message: t(`errors.field.${code}`)}),
  );
  // A list is registered as one field: `emails` for the path `emails.0`.
  form.setFocus(firstError.path.replace(/\.\d+$/, '') as FieldPath<Values>);
}
