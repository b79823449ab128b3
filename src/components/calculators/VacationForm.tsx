import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_VACATION_DAYS_WHEN_SELLING } from '../../engine';
import { useFormSelector } from '../../hooks/useFormSelector';
import { CheckboxField } from '../forms/CheckboxField';
import { FieldGroup } from '../forms/FieldGroup';
import { ReferenceDateGroup } from '../forms/ReferenceDateGroup';
import { TextField } from '../forms/TextField';
import { Notice } from '../layouts/Notice';
import { PayGroup } from './PayGroup';

export function VacationForm(): ReactElement {
  const { t } = useTranslation('forms');
  const maximum = MAXIMUM_VACATION_DAYS_WHEN_SELLING;
  const areDaysLimited = useFormSelector(
    ({ sellTenDays, days }) => sellTenDays && Number(days) > maximum,
  );
  return (
    <>
      <PayGroup />
      <FieldGroup legend={t('groups.vacation')}>
        <TextField name="days" />
        <CheckboxField name="sellTenDays" />
        {areDaysLimited && <Notice tone="info" text={t('hints.daysLimited', { maximum })} />}
      </FieldGroup>
      <ReferenceDateGroup type="vacation" />
    </>
  );
}
