import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues, HoursFieldName } from '../../forms/formValues';
import { parseHoursText } from '../../forms/numberText';
import { TextField, type FieldProps } from './TextField';

/** Spells out a decimal, because `10,30` is easily typed for ten hours and thirty minutes. */
export function HoursField({ hint, ...props }: FieldProps<HoursFieldName>): ReactElement {
  const { t } = useTranslation('forms');
  const text = useWatch<FormValues, HoursFieldName>({ name: props.name });
  const [hours = '', fraction] = parseHoursText(text)?.split('.') ?? [];
  const minutes = Math.round(Number(`0.${fraction}`) * minutesInHour);
  return (
    <TextField
      {...props}
      hint={fraction === undefined ? hint : t('hints.decimalHours', { hours, minutes })}
      placeholder="10:30"
      keyboardType="numbers-and-punctuation"
    />
  );
}
