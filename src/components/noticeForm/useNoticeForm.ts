import {useMemo} from 'react';
import {type Control, useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import {useFormResolver} from '@/components/form/useFormResolver';
import type {NoticeValues, ValidNoticeValues} from '@/offline/types';

import {createNoticeSchema} from './createNoticeSchema';

export type NoticeFormState = UseFormReturn<
  NoticeValues,
  unknown,
  ValidNoticeValues
>;
export type NoticeControl = Control<NoticeValues, unknown, ValidNoticeValues>;

export function useNoticeForm(defaultValues: NoticeValues): NoticeFormState {
  const {t} = useTranslation();
  const {locale} = useAdapters();
  const schema = useMemo(
    () => createNoticeSchema(t, locale.getRegion()),
    [locale, t],
  );
  return useForm({
    defaultValues,
    resolver: useFormResolver(schema),
    mode: 'onTouched',
  });
}
