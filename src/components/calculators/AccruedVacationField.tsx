import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listAccruedVacationPeriods } from '../../engine';
import { formatDate } from '../../explanation';
import { useContractDates } from '../../hooks/useContractDates';
import { CountField } from '../forms/CountField';
import { Notice } from '../layouts/Notice';

/** Asks for the vacation periods not yet taken, and shows their dates. */
export function AccruedVacationField(): ReactElement | null {
  const { t } = useTranslation('forms');
  const dates = useContractDates();
  if (dates === null) {
    return null;
  }
  const { periods, completesOnEndDate } = listAccruedVacationPeriods(dates.hireDate, dates.endDate);
  const periodLines = periods.map(({ startDate, endDate }) =>
    t('hints.vacationPeriod', { start: formatDate(startDate), end: formatDate(endDate) }),
  );
  return (
    <>
      {periods.length > 0 && (
        <CountField
          name="accruedVacationPeriods"
          maximum={periods.length}
          hint={[t('hints.accruedVacationPeriods', { count: periods.length }), ...periodLines].join(
            '\n',
          )}
        />
      )}
      {completesOnEndDate && <Notice tone="info" text={t('hints.periodCompletesOnEndDate')} />}
    </>
  );
}
