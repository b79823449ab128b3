// Both languages write numbers and dates the Brazilian way, as the employer's documents do.
// Nothing here uses Intl, whose output differs between Hermes on iOS and on Android.
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';

import {
  getMonth,
  getYear,
  parseMoney,
  multiplyMoney,
  toDecimalString,
  type DecimalString,
  type HoursString,
  type IsoDate,
} from '../engine';
import { i18n } from '../locales/i18n';
import type { Language } from '../locales/languages';
import { getTranslator } from './translator';

const DATE_LOCALES = { 'pt-BR': ptBR, en: enUS };

type MonthIndex = Parameters<typeof ptBR.localize.month>[0];

function groupThousands(digits: string): string {
  return digits.length > 3 ? `${groupThousands(digits.slice(0, -3))}.${digits.slice(-3)}` : digits;
}

/** `"1234.5"` becomes `R$ 1.234,50`. Fractions of a centavo are kept, and a negative starts with `−`. */
export function formatMoney(amount: DecimalString): string {
  if (amount.startsWith('-')) return `−${formatMoney(amount.slice(1))}`;
  const pointIndex = amount.indexOf('.');
  if (pointIndex < 0) return formatMoney(`${amount}.00`);
  const fractionDigits = amount.slice(pointIndex + 1).padEnd(2, '0');
  return `R$ ${groupThousands(amount.slice(0, pointIndex))},${fractionDigits}`;
}

/** Keeps a line from breaking between "R$", "§" or "art." and its number. */
export function bindSymbols(text: string): string {
  return text.replace(/(R\$|§|\bart\.) (?=\d)/g, '$1\u00A0');
}

export function formatDecimal(value: DecimalString): string {
  return value.replace('.', ',');
}

export function formatPercent(percent: number): string {
  return `${formatDecimal(String(percent))}%`;
}

/** `"0.075"` becomes `7,5%`. */
export function formatRate(rate: DecimalString): string {
  return formatPercent(Number(toDecimalString(multiplyMoney(parseMoney(rate), 100))));
}

/** `"10.5"` becomes `10,5 h`, and `"10:20"` becomes `10 h 20 min`. */
export function formatHours(hours: HoursString): string {
  return hours.includes(':') ? `${hours.replace(':', ' h ')} min` : `${formatDecimal(hours)} h`;
}

export function formatTwelfths(count: number): string {
  return `${count}/12`;
}

/** `dd/mm`. */
export function formatDayAndMonth(date: IsoDate): string {
  return `${date.slice(8, 10)}/${date.slice(5, 7)}`;
}

/** `dd/mm/yyyy`. */
export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)}/${date.slice(0, 4)}`;
}

/** January is 1, and so is 13. */
export function formatMonthName(month: number, language: Language): string {
  return DATE_LOCALES[language].localize.month(((month - 1) % 12) as MonthIndex);
}

/** `Junho de 2026`. */
export function formatMonthAndYear(date: IsoDate, language: Language): string {
  const name = formatMonthName(getMonth(date), language);
  const month = name.charAt(0).toUpperCase() + name.slice(1);
  return i18n.t('monthAndYear', { lng: language, month, year: getYear(date) });
}

/** `"2026.1"` becomes `Tabelas 2026, v1`. */
export function formatTableVersion(version: string, language: Language): string {
  const [year = '', revision = ''] = version.split('.');
  return getTranslator(language).resultNotices('tableVersion', { year, revision });
}
