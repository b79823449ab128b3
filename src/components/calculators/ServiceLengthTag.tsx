import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateServiceLength } from '../../engine';
import { useContractDates } from '../../hooks/useContractDates';
import { FieldMessage } from '../forms/FieldMessage';
import { Tag } from '../layouts/Tag';

/** The length of service once both dates are typed; until then, what the last day means. */
export function ServiceLengthTag(): ReactElement {
  const { t } = useTranslation('forms');
  const dates = useContractDates();
  if (dates === null) {
    return <FieldMessage hint={t('hints.endDate')} />;
  }
  const length = calculateServiceLength(dates.hireDate, dates.endDate);
  const units = length.years > 0 ? (['years', 'months'] as const) : (['months', 'days'] as const);
  const duration = units
    .filter((unit) => length[unit] > 0)
    .map((unit) => t(`serviceLength.${unit}`, { count: length[unit] }))
    .join(t('serviceLength.separator'));
  return <Tag icon="timer-sand" label={t('serviceLength.label', { duration })} />;
}
