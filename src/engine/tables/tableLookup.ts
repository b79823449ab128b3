import { addDays, getYearEnd } from '../calendar/isoDate';
import type { CalcInput, IsoDate } from '../input';
import * as periods from './periods';
import type { TaxTables } from './taxTables';

/** Newest first. */
export const ALL_TABLES: readonly TaxTables[] = Object.values(periods).sort((left, right) =>
  left.validFrom < right.validFrom ? 1 : -1,
);

export const FIRST_TABLE_DATE: IsoDate = periods.from202402.validFrom;
export const LATEST_TABLES: TaxTables = ALL_TABLES[0] ?? periods.from202402;
export const LATEST_TABLE_VERSION: string = LATEST_TABLES.version;

/** A `date` after the last period gets the last tables. One before the first period throws. */
export function getTables(date: IsoDate): TaxTables {
  const tables = ALL_TABLES.find(({ validFrom }) => validFrom <= date);
  if (!tables) {
    throw new RangeError(`No tables for date ${date}: the first start on ${FIRST_TABLE_DATE}.`);
  }
  return tables;
}

export function getTablesByVersion(version: string): TaxTables {
  const tables = ALL_TABLES.find((candidate) => candidate.version === version);
  if (!tables) throw new RangeError(`No tables have version "${version}".`);
  return tables;
}

export function getUnemploymentTables(date: IsoDate): TaxTables {
  const tables = getTables(date);
  return date < tables.unemploymentValidFrom ? getTables(addDays(tables.validFrom, -1)) : tables;
}

/** The date that selects the tables of `input`. */
export function getReferenceDate(input: CalcInput): IsoDate {
  if (input.type === 'termination') return input.endDate;
  return input.referenceDate ?? getYearEnd(input.tableYear);
}
