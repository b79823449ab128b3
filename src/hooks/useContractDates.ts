import type { IsoDate } from '../engine';
import { parseDateText } from '../forms/dateText';
import { useFormSelector } from './useFormSelector';

/** The two dates of the termination form, or null until both are readable and in order. */
export function useContractDates(): { hireDate: IsoDate; endDate: IsoDate } | null {
  return useFormSelector((values) => {
    const hireDate = parseDateText(values.hireDate);
    const endDate = parseDateText(values.endDate);
    return hireDate && endDate && hireDate <= endDate ? { hireDate, endDate } : null;
  });
}
