export type * from './calcResult';
export type { Calculation } from './calculation';
export { explainBreakdown } from './explainBreakdown';
export { explainValidationError } from './explainValidationError';
export {
  bindSymbols,
  formatDate,
  formatDayAndMonth,
  formatMoney,
  formatMonthAndYear,
  formatTableVersion,
} from './format';
export {
  formatDeduction,
  formatDifference,
  formatEarning,
  formatItemAmount,
} from './formatItemAmount';
export { getItemLabel } from './items/explainItem';
export { listOfficialSources } from './officialSources';
