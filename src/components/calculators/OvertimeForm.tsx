import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MONTHLY_HOURS_CHOICES } from '../../engine';
import type { FormValues } from '../../forms/formValues';
import { FieldGroup } from '../forms/FieldGroup';
import { HoursField } from '../forms/HoursField';
import { MoneyField } from '../forms/MoneyField';
import { SegmentedControl } from '../forms/SegmentedControl';
import { TextField } from '../forms/TextField';
import { OvertimeMonthGroup } from './OvertimeMonthGroup';

/** Fills the monthly hours from the weekly hours, which is the figure that workers know. */
function WeeklyHoursControl(): ReactElement {
  const { t } = useTranslation('forms');
  const { setValue } = useFormContext<FormValues>();
  const monthlyHoursText = useWatch<FormValues, 'monthlyHours'>({ name: 'monthlyHours' });
  return (
    <SegmentedControl
      label={t('weeklyHours')}
      choices={MONTHLY_HOURS_CHOICES.map(({ weeklyHours, monthlyHours }) => ({
        value: String(monthlyHours),
        label: `${weeklyHours}h`,
      }))}
      selectedValue={monthlyHoursText}
      onSelect={(text) => setValue('monthlyHours', text)}
      hint={t('hints.weeklyHours')}
    />
  );
}

export function OvertimeForm(): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <>
      <FieldGroup legend={t('groups.salaryAndHours')}>
        <MoneyField name="monthlySalary" help={t('help.salaryWithExtraPay')} />
        <HoursField name="hours50" hint={t('hints.hours50')} />
        <HoursField name="hours100" hint={t('hints.hours100')} isLast />
      </FieldGroup>
      <OvertimeMonthGroup />
      <FieldGroup legend={t('groups.workweek')}>
        <WeeklyHoursControl />
        <TextField name="monthlyHours" help={t('help.monthlyHours')} isLast />
      </FieldGroup>
    </>
  );
}
