import type { IsoDate } from '../input';

interface MonthlyHoursChoice {
  weeklyHours: number;
  monthlyHours: number;
}

export type WeeklyRestDayCount = 1 | 2;

interface Workweek {
  monthlyHours: number;
  restDayCount: WeeklyRestDayCount;
}

const ORIGINAL_WORKWEEK: Workweek = { monthlyHours: 220, restDayCount: 1 };

/** EC 141/2026; Decreto 13.173/2026 art. 5. Newest first. */
const WORKWEEK_CHANGES: readonly (Workweek & { validFrom: IsoDate })[] = [
  { validFrom: '2027-12-16', monthlyHours: 200, restDayCount: 2 },
  { validFrom: '2026-12-16', monthlyHours: 210, restDayCount: 2 },
];

export const MONTHLY_HOURS_CHOICES: readonly MonthlyHoursChoice[] = [
  { weeklyHours: 44, monthlyHours: 220 },
  { weeklyHours: 42, monthlyHours: 210 },
  { weeklyHours: 40, monthlyHours: 200 },
  { weeklyHours: 36, monthlyHours: 180 },
  { weeklyHours: 30, monthlyHours: 150 },
];

function getWorkweek(date: IsoDate): Workweek {
  return WORKWEEK_CHANGES.find(({ validFrom }) => validFrom <= date) ?? ORIGINAL_WORKWEEK;
}

/** The divisor of the longest legal workweek on `date`. */
export function getDefaultMonthlyHours(date: IsoDate): number {
  return getWorkweek(date).monthlyHours;
}

export function getWeeklyRestDayCount(date: IsoDate): WeeklyRestDayCount {
  return getWorkweek(date).restDayCount;
}
