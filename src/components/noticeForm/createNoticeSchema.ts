import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {Coordinates} from '@/adapters/types';
import type {Category} from '@/api/generated/api';
import {
  createNoticeBody,
  createNoticeBodyEmailsItemMax,
  createNoticeBodyPhonesItemMax,
} from '@/api/generated/validators';
import type {NoticeValues, ValidNoticeValues} from '@/offline/types';

import {parseEmail, parsePhone} from './contactRules';

const {title, body, businessName} = createNoticeBody.shape;

/** Unlike a pipe, this keeps a failed length check from skipping the phone check. */
const trimText = (schema: z.ZodString): z.ZodString =>
  z
    .string()
    .trim()
    .min(schema.minLength ?? 0)
    .max(schema.maxLength ?? Infinity);

export function createNoticeSchema(
  t: TFunction,
  region: string,
): z.ZodType<ValidNoticeValues, NoticeValues> {
  return z
    .object({
      title: trimText(title),
      body: trimText(body.unwrap()),
      businessName: trimText(businessName.unwrap()),
      phones: z.array(z.string().trim().max(createNoticeBodyPhonesItemMax)),
      emails: z.array(
        z
          .string()
          .trim()
          .max(createNoticeBodyEmailsItemMax)
          .refine(
            text => text === '' || parseEmail(text) !== undefined,
            t('errors.field.invalidEmail'),
          ),
      ),
      category: z
        .custom<Category | null>()
        .refine(value => value !== null, t('review.form.categoryRequired')),
      position: z
        .custom<Coordinates | null>()
        .refine(value => value !== null, t('review.form.pinRequired')),
    })
    .superRefine(({phones, position}, context) => {
      // Without a pin the country is unknown, and the pin has its own error.
      phones.forEach((text, index) => {
        if (text !== '' && position && !parsePhone(text, position, region)) {
          context.addIssue({
            code: 'custom',
            path: ['phones', index],
            message: t('errors.field.invalidPhone'),
          });
        }
      });
    })
    .overwrite(values => ({
      ...values,
      phones: values.phones.filter(Boolean),
      emails: values.emails.filter(Boolean),
    }));
}
