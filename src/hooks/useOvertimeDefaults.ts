import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { getDefaultMonthlyHours, type IsoDate } from '../engine';
import type { FormValues } from '../forms/formValues';
import { countMonthDayTexts } from '../forms/overtimeMonth';

/**
 * Refills the working and rest days when the month or the weekly days off change. The divisor
 * follows `date` too, unless the user chose another one. It leaves the initial values alone.
 */
export function useOvertimeDefaults(date: IsoDate | null): void {
  const { getValues, setValue } = useFormContext<FormValues>();
  const restDayCount = useWatch<FormValues, 'weeklyRestDayCount'>({ name: 'weeklyRestDayCount' });
  const previous = useRef({ date, restDayCount });

  useEffect(() => {
    const { date: previousDate, restDayCount: previousCount } = previous.current;
    if (date === null || (date === previousDate && restDayCount === previousCount)) {
      return;
    }
    previous.current = { date, restDayCount };
    const { workingDays, restDays } = countMonthDayTexts(date, restDayCount);
    setValue('workingDays', workingDays);
    setValue('restDays', restDays);
    if (
      previousDate &&
      Number(getValues('monthlyHours')) === getDefaultMonthlyHours(previousDate)
    ) {
      setValue('monthlyHours', String(getDefaultMonthlyHours(date)));
    }
  }, [date, restDayCount, getValues, setValue]);
}
