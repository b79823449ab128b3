import { lightFormat } from 'date-fns/lightFormat';

import type { IsoDate } from '../engine';

/** The day of `date` on the device's calendar. */
export function toLocalIsoDate(date: Date): IsoDate {
  return lightFormat(date, 'yyyy-MM-dd');
}
