import type {
  Breakdown,
  NetSalaryInput,
  OvertimeInput,
  TerminationInput,
  ThirteenthInput,
  UnemploymentInput,
  VacationInput,
} from '../../src/engine';

const DATES = { tableYear: 2026, referenceDate: '2026-06-15' };

/** 2 years, 3 months and 1 day of service. A day is worth R$ 100 and a twelfth R$ 250. */
export const TERMINATION: TerminationInput = {
  type: 'termination',
  tableYear: 2026,
  reason: 'withoutCause',
  hireDate: '2024-03-15',
  endDate: '2026-06-15',
  monthlySalary: '3000.00',
  noticeMode: 'indemnified',
  accruedVacationPeriods: 0,
  fgtsBalance: '6000.00',
  dependents: 0,
};

/** A fixed term that the employer ends 30 days early. */
export const EARLY_END: TerminationInput = {
  ...TERMINATION,
  reason: 'fixedTermEarlyByEmployer',
  hireDate: '2026-04-17',
  fixedTermPlannedEnd: '2026-07-15',
  fgtsBalance: '400.00',
};

export const UNEMPLOYMENT: UnemploymentInput = {
  type: 'unemployment',
  ...DATES,
  last3Salaries: ['3000.00'],
  monthsWorkedLast36: 24,
  priorRequests: 0,
};

export const NET_SALARY: NetSalaryInput = {
  type: 'net',
  ...DATES,
  grossSalary: '3000.00',
  dependents: 0,
  otherDeductions: '0.00',
  alimony: '0.00',
};

export const VACATION: VacationInput = {
  type: 'vacation',
  ...DATES,
  monthlySalary: '3000.00',
  days: 30,
  sellTenDays: false,
  dependents: 0,
  averageExtras: '0.00',
};

export const THIRTEENTH: ThirteenthInput = {
  type: 'thirteenth',
  ...DATES,
  monthlySalary: '3000.00',
  monthsWorked: 12,
  dependents: 0,
};

export const OVERTIME: OvertimeInput = {
  type: 'overtime',
  ...DATES,
  monthlySalary: '2200.00',
  monthlyHours: 220,
  hours50: '10',
  hours100: '0',
  workingDays: 25,
  restDays: 5,
};

/** Each item's amount by its id. */
export function getAmounts({ items }: Breakdown): Record<string, string | undefined> {
  return Object.fromEntries(items.map(({ id, amount }) => [id, amount]));
}
