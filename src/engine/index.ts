export type * from './breakdown';
export { calculateBreakdown } from './calculateBreakdown';
export { MAXIMUM_VACATION_DAYS_WHEN_SELLING } from './calculators/vacation';
export {
  addDays,
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getYear,
  isIsoDate,
} from './calendar/isoDate';
export { countMonthDays } from './calendar/monthDays';
export { calculateServiceLength, type ServiceLength } from './calendar/serviceLength';
export * from './calendar/workweek';
export * from './input';
export * from './itemIds';
export { findItem } from './items';
export type * from './legalReferences';
export {
  addMoney,
  compareMoney,
  isZeroMoney,
  multiplyMoney,
  parseMoney,
  prorateMoney,
  subtractDownToZero,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_AMOUNT,
  ZERO_MONEY,
  type Money,
} from './money';
export type * from './operands';
export * from './planning/compareWaysToLeave';
export type { GainType } from './planning/entitlements';
export * from './planning/findUpcomingGains';
export { summarizeWaysToLeave } from './planning/waysSummary';
export { DAYS_PER_MONTH } from './remuneration';
export {
  ALL_TABLES,
  FIRST_TABLE_DATE,
  getReferenceDate,
  getTables,
  getTablesByVersion,
  LATEST_TABLE_VERSION,
} from './tables/tableLookup';
export type * from './tables/taxTables';
export { MAXIMUM_WAIVED_TAX } from './taxes/incomeTax';
export { calculatePayrollTaxes } from './taxes/payrollTaxes';
export {
  getApplicableTerminationFields,
  type TerminationField,
} from './termination/applicableFields';
export { BASE_NOTICE_DAYS, NOTICE_DAYS_PER_YEAR } from './termination/notice';
export { getEffectiveReason, REASON_RULES, type ReasonRules } from './termination/reasons';
export { FULL_VACATION_DAYS } from './termination/vacation';
export { listAccruedVacationPeriods } from './termination/vacationPeriods';
export * from './validation/ranges';
export { validateInput } from './validation/validateInput';
export type * from './validation/validationError';
