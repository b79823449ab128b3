import { useServices } from '../contexts/AppContext';
import type { IsoDate } from '../engine';
import { toLocalIsoDate } from '../services/localDate';

/** Today on the device's calendar. */
export function useCurrentDate(): IsoDate {
  return toLocalIsoDate(useServices().getCurrentDate());
}
