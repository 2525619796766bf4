import type {ReactElement} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type NewComment, SalaryPeriod} from '@/api/generated/api';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/form/ChipGroup';
import ControlledTextField from '@/components/form/ControlledTextField';
import {formatSalary} from '@/utils/formatSalary';

import type {CommentValues} from '../commentForm';
import {useAmountLocale} from '../hooks/useAmountLocale';
import {parseAmount} from '../parseAmount';

const COMMON_CURRENCIES = ['EUR', 'HUF', 'PLN', 'GBP'];

interface SalarySectionProps {
  control: Control<CommentValues, unknown, NewComment>;
  defaultCurrency: string;
}

export default function SalarySection({
  control,
  defaultCurrency,
}: SalarySectionProps): ReactElement {
  const {t, i18n} = useTranslation();
  const locale = useAmountLocale();
  const {field: period} = useController({control, name: 'salaryPeriod'});
  const {field: currency} = useController({control, name: 'currency'});
  const amountText = useWatch({control, name: 'amountText'});
  const salaryAmount = parseAmount(amountText, locale);
  // The hint shows how the typed amount was read.
  const hint =
    salaryAmount === null
      ? undefined
      : formatSalary(i18n, {
          salaryAmount,
          salaryPeriod: period.value,
          currency: currency.value,
        });

  return (
    <>
      <ControlledTextField
        control={control}
        name="amountText"
        label={t('comments.form.amount')}
        inputMode="decimal"
        hint={hint}
      />
      <ChipGroup role="radiogroup" label={t('comments.form.period')}>
        {Object.values(SalaryPeriod).map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`comments.period.${value}`)}
            isSelected={period.value === value}
            onPress={() => period.onChange(value)}
          />
        ))}
      </ChipGroup>
      <ChipGroup role="radiogroup" label={t('comments.form.currency')}>
        {[...new Set([defaultCurrency, ...COMMON_CURRENCIES])].map(code => (
          <Chip
            key={code}
            role="radio"
            label={code}
            isSelected={currency.value === code}
            onPress={() => currency.onChange(code)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
