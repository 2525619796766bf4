import type {TFunction} from 'i18next';
import {z} from 'zod';

import {CommentKind, type NewComment, SalaryPeriod} from '@/api/generated/api';
import {
  createCommentBody,
  createCommentBodyTextMax,
} from '@/api/generated/validators';
import type {Language} from '@/locales/languages';

import {type AmountLocale, parseAmount} from './parseAmount';

export interface CommentValues {
  kind: CommentKind;
  text: string;
  amountText: string;
  salaryPeriod: SalaryPeriod;
  currency: string;
}

export function createCommentSchema(
  t: TFunction,
  locale: AmountLocale,
): z.ZodType<NewComment, CommentValues> {
  const rules = createCommentBody.shape;

  const findAmountError = (amountText: string): string | undefined => {
    if (amountText.trim() === '') {
      return t('errors.field.required');
    }
    const amount = parseAmount(amountText, locale);
    if (amount === null) {
      return t('comments.form.amountInvalid');
    }
    return rules.salaryAmount.safeParse(amount).success
      ? undefined
      : t('errors.field.outOfRange');
  };

  return z
    .object({
      kind: z.enum(CommentKind),
      text: z.string().trim().max(createCommentBodyTextMax),
      amountText: z.string(),
      salaryPeriod: z.enum(SalaryPeriod),
      currency: z.string(),
    })
    .superRefine(({kind, text, amountText}, context) => {
      if (text === '') {
        context.addIssue({
          code: 'custom',
          path: ['text'],
          message: t(
            kind === 'salary'
              ? 'comments.form.salaryTextRequired'
              : 'errors.field.required',
          ),
        });
      }
      const message = kind === 'salary' && findAmountError(amountText);
      if (message) {
        context.addIssue({code: 'custom', path: ['amountText'], message});
      }
    })
    .transform(({kind, text, amountText, ...salary}): NewComment => {
      const salaryAmount = parseAmount(amountText, locale);
      return kind === 'salary' && salaryAmount !== null
        ? {kind, text, salaryAmount, ...salary}
        : {kind, text};
    });
}

/** The form's values for a queued `comment`, or for a new one. */
export function createCommentValues(
  comment: NewComment | undefined,
  noticeCurrency: string,
  language: Language,
): CommentValues {
  return {
    kind: comment?.kind ?? 'tip',
    text: comment?.text ?? '',
    amountText: comment?.salaryAmount?.toLocaleString(language) ?? '',
    salaryPeriod: comment?.salaryPeriod ?? 'hour',
    currency: comment?.currency ?? noticeCurrency,
  };
}
