import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalculatorType } from '../../engine';
import { DateField } from './DateField';
import { FieldGroup } from './FieldGroup';

/** The last group of a form whose date only selects the tables. */
export function ReferenceDateGroup({
  type,
}: {
  type: Exclude<CalculatorType, 'termination' | 'overtime'>;
}): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <FieldGroup legend={t('groups.tables')}>
      <DateField name="referenceDate" hint={t(`hints.referenceDate.${type}`)} isLast />
    </FieldGroup>
  );
}
