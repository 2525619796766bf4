import type {i18n as I18n} from 'i18next';

import type {NewComment} from '@/api/generated/api';

type Salary = Required<
  Pick<NewComment, 'salaryAmount' | 'salaryPeriod' | 'currency'>
>;

/** `HUF 2,400 / hour` or `28,50 zł / godz.` */
export function formatSalary(
  i18n: I18n,
  {salaryAmount, salaryPeriod, currency}: Salary,
): string {
  const fractionDigits = Number.isInteger(salaryAmount) ? 0 : 2;
  const amount = salaryAmount.toLocaleString(i18n.language, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return i18n.t(`comments.salary.${salaryPeriod}`, {amount});
}
