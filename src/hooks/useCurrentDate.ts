import { lightFormat } from 'date-fns/lightFormat';

import { useServices } from '../contexts/AppContext';
import type { IsoDate } from '../engine';

export function toLocalIsoDate(date: Date): IsoDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Today on the device's calendar. */
export function useCurrentDate(): IsoDate {
  return toLocalIsoDate(useServices().getCurrentDate());
}
