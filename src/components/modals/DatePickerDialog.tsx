import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { IsoDate } from '../../engine';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLanguage } from '../../hooks/useLanguage';
import { toLocalIsoDate } from '../../services/localDate';
import { ActionButton } from '../layouts/ActionButton';
import { AppDialog } from './AppDialog';

interface DatePickerDialogProps {
  title: string;
  initialDate: IsoDate;
  /** Both callbacks must be stable: Android reopens its dialog when one changes. */
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/**
 * Both pickers keep the time of day of their value. At midnight, any difference between the
 * system's and JavaScript's UTC offset for a past date would change the day.
 */
function toLocalNoon(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Android's picker is a dialog of its own. */
function SystemDialog({ initialDate, onSelect, onDismiss }: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onSelect(toLocalIsoDate(date)),
    [onSelect],
  );
  return (
    <DateTimePicker
      mode="date"
      value={toLocalNoon(initialDate)}
      positiveButton={{ label: t('confirm') }}
      negativeButton={{ label: t('cancel') }}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
      onError={onDismiss}
    />
  );
}

/** iOS's picker is a view, which needs a dialog around it. */
function WheelDialog({
  title,
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const language = useLanguage();
  const [date, setDate] = useState(() => toLocalNoon(initialDate));
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton mode="text" label={t('cancel')} onPress={onDismiss} />
          <ActionButton
            mode="text"
            label={t('confirm')}
            onPress={() => onSelect(toLocalIsoDate(date))}
          />
        </>
      }
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={language}
        themeVariant={dark ? 'dark' : 'light'}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.wheel}
      />
    </AppDialog>
  );
}

export const DatePickerDialog = Platform.OS === 'ios' ? WheelDialog : SystemDialog;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
