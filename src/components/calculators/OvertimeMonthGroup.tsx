import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate, formatMonthAndYear } from '../../explanation';
import { parseDateText } from '../../forms/dateText';
import type { FormValues } from '../../forms/formValues';
import { listMonthReferenceDates } from '../../forms/overtimeMonth';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormSelector } from '../../hooks/useFormSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useOvertimeDefaults } from '../../hooks/useOvertimeDefaults';
import { DateField } from '../forms/DateField';
import { FieldGroup } from '../forms/FieldGroup';
import { FieldMessage } from '../forms/FieldMessage';
import { SegmentedField } from '../forms/SegmentedField';
import { SelectInput } from '../forms/SelectInput';
import { TextField } from '../forms/TextField';
import { WrappingRow } from '../layouts/WrappingRow';

const WEEKLY_REST_CHOICES = ['byLaw', 1, 2] as const;

/** The month of the overtime, which fills the working and rest days from the calendar. */
export function OvertimeMonthGroup(): ReactElement {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const currentDate = useCurrentDate();
  const { setValue } = useFormContext<FormValues>();
  const date = useFormSelector(({ referenceDate }) => parseDateText(referenceDate) ?? null);
  useOvertimeDefaults(date);

  const monthText = date === null ? t('chooseMonth') : formatMonthAndYear(date, language);
  const monthChoices = listMonthReferenceDates(currentDate).map((value) => ({
    value,
    label: formatMonthAndYear(value, language),
  }));

  return (
    <FieldGroup legend={t('groups.overtimeMonth')}>
      <SelectInput
        label={t('month')}
        text={monthText}
        choices={monthChoices}
        selectedValue={monthChoices.find(({ label }) => label === monthText)?.value}
        onSelect={(monthDate) => setValue('referenceDate', formatDate(monthDate))}
      />
      <SegmentedField
        name="weeklyRestDayCount"
        choices={WEEKLY_REST_CHOICES.map((value) => ({
          value,
          label: t(`weeklyRestDays.${value}.label`),
          description: t(`weeklyRestDays.${value}.description`),
        }))}
      />
      <WrappingRow minChildWidth={150}>
        <TextField name="workingDays" />
        <TextField name="restDays" />
      </WrappingRow>
      <FieldMessage hint={t('hints.monthDays')} />
      <DateField name="referenceDate" hint={t('hints.referenceDate.overtime')} />
    </FieldGroup>
  );
}
