import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import type {FieldValues, Resolver} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';
import type {z} from 'zod';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  const {input} = issue;
  if (input === undefined || input === null || input === '') {
    return t('errors.field.required');
  }
  return match(issue)
    .with({code: 'too_small', origin: 'string'}, ({minimum}) =>
      t('errors.minLength', {count: Number(minimum)}),
    )
    .with({code: 'too_big', origin: 'string'}, ({maximum}) =>
      t('errors.maxLength', {count: Number(maximum)}),
    )
    .with({code: 'too_small'}, {code: 'too_big'}, () =>
      t('errors.field.outOfRange'),
    )
    .with({format: 'email'}, () => t('errors.field.invalidEmail'))
    .otherwise(() => t('errors.field.invalid'));
}

/** Validates a form against `schema`, with messages in the user's language. */
export function useFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const {t} = useTranslation();
  return useMemo(
    () => zodResolver(schema, {error: issue => translateIssue(t, issue)}),
    [schema, t],
  );
}
