import type { Warning } from '../engine';
import { formatDate, formatMoney } from './format';
import type { Translator } from './translator';

export function explainWarning(warning: Warning, t: Translator): string {
  switch (warning.code) {
    case 'tablesOutdated':
      return t.resultNotices('warnings.tablesOutdated', {
        validUntil: formatDate(warning.validUntil),
      });
    case 'belowMinimumWage':
      return t.resultNotices('warnings.belowMinimumWage', {
        minimumWage: formatMoney(warning.minimumWage),
      });
    case 'probationTooLong':
      return t.resultNotices('warnings.probationTooLong', {
        contractDays: warning.contractDays,
        maximumDays: warning.maximumDays,
      });
    case 'workedNoticeTooShort':
      return t.resultNotices('warnings.workedNoticeTooShort', {
        days: t.units('days', { count: warning.contractDays }),
      });
    case 'deductionsAboveRemuneration':
      return t.resultNotices('warnings.deductionsAboveRemuneration', {
        remuneration: formatMoney(warning.remuneration),
      });
    case 'deductionsCapped':
      return t.resultNotices('warnings.deductionsCapped', {
        uncoveredAmount: formatMoney(warning.uncoveredAmount),
      });
    case 'vacationTooShort':
      return t.resultNotices('warnings.vacationTooShort', { minimumDays: warning.minimumDays });
  }
}
