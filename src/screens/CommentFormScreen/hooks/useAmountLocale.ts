import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
import {languageAtom} from '@/atoms/preferences';

import type {AmountLocale} from '../parseAmount';

export function useAmountLocale(): AmountLocale {
  const language = useAtomValue(languageAtom);
  const {locale} = useAdapters();
  return useMemo(
    () => ({language, decimalSeparator: locale.getDecimalSeparator()}),
    [language, locale],
  );
}
