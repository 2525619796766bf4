import type {TFunction} from 'i18next';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {ApiError, getErrorMessage} from '@/api/errors';

/**
 * Shows the server's field errors beside their fields. Any other failure goes
 * to `formState.errors.root`, which the form renders above its button.
 */
export function showSubmitError<Values extends FieldValues>(
  t: TFunction,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? error.fieldErrors : {},
  )
    .map(([path, code]) => ({path: path as FieldPath<Values>, code}))
    .filter(({path}) => form.getValues(path) !== undefined);
  if (fieldErrors.length === 0) {
    form.setError('root', {message: getErrorMessage(t, error)});
  }
  fieldErrors.forEach(({path, code}, index) =>
    form.setError(
      path,
      {message: t(`errors.field.${code}`)},
      {shouldFocus: index === 0},
    ),
  );
}
