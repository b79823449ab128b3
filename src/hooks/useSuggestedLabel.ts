import { useTranslation } from 'react-i18next';

import type { CalcInput, DecimalString } from '../engine';
import { formatDate, formatMoney } from '../explanation';

function getSalary(input: CalcInput): DecimalString {
  if (input.type === 'net') return input.grossSalary;
  if (input.type === 'unemployment') return input.last3Salaries[0] ?? '0';
  return input.monthlySalary;
}

/** A History label that tells `input` apart from other calculations of its type. */
export function useSuggestedLabel(input: CalcInput): string {
  const { t } = useTranslation(['history', 'common']);
  if (input.type === 'termination') {
    return t('suggestedLabel.termination', { date: formatDate(input.endDate) });
  }
  return t('suggestedLabel.other', {
    calculator: t(`common:calculators.${input.type}.title`),
    salary: formatMoney(getSalary(input)),
  });
}
