import { useCallback, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { IsoDate } from '../../engine';
import { formatDate } from '../../explanation';
import { maskTypedDate, normalizeDateText, parseDateText } from '../../forms/dateText';
import type { DateFieldName, FormValues } from '../../forms/formValues';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { DatePickerDialog } from '../modals/DatePickerDialog';
import { TextField, type FieldProps } from './TextField';

/** A date that can be typed, pasted or picked from the system calendar. */
export function DateField(props: FieldProps<DateFieldName>): ReactElement {
  const { name } = props;
  const { t } = useTranslation('forms');
  const { getValues, setValue } = useFormContext<FormValues>();
  const currentDate = useCurrentDate();
  const [pickerDate, setPickerDate] = useState<IsoDate | null>(null);
  const label = t(`labels.${name}`);

  const closePicker = useCallback(() => setPickerDate(null), []);
  const selectDate = useCallback(
    (date: IsoDate) => {
      setPickerDate(null);
      setValue(name, formatDate(date), { shouldTouch: true });
    },
    [name, setValue],
  );

  const openPicker = useCallback(() => {
    Keyboard.dismiss();
    setPickerDate(parseDateText(getValues(name)) ?? currentDate);
  }, [name, getValues, currentDate]);

  return (
    <>
      <TextField
        {...props}
        placeholder={t('datePlaceholder')}
        action={{ icon: 'calendar', label: t('calendarFor', { label }), onPress: openPicker }}
        maskText={maskTypedDate}
        normalizeText={normalizeDateText}
      />
      {pickerDate !== null && (
        <DatePickerDialog
          title={label}
          initialDate={pickerDate}
          onSelect={selectDate}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
