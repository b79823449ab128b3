import type { Warning } from './breakdown';
import type { DecimalString, IsoDate } from './input';
import { exceedsMoney, parseConstant, parseMoney } from './money';
import { LATEST_TABLES } from './tables/tableLookup';
import type { TaxTables } from './tables/taxTables';

/** `lastTableDate` is the latest date for which the calculation looked up a table. */
export function listCommonWarnings(
  salary: DecimalString,
  { minimumWage }: TaxTables,
  lastTableDate: IsoDate,
): Warning[] {
  const { validUntil } = LATEST_TABLES;
  const warnings: Warning[] = [];
  if (lastTableDate > validUntil) warnings.push({ code: 'tablesOutdated', validUntil });
  if (exceedsMoney(parseConstant(minimumWage), parseMoney(salary))) {
    warnings.push({ code: 'belowMinimumWage', minimumWage });
  }
  return warnings;
}
