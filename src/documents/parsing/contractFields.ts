import { isIsoDate, type DecimalString, type IsoDate } from '../../engine';
import { parseAmount, splitWords } from './amounts';
import { normalizeLabel } from './normalizeLabel';
import type { Pair } from './pairs';
import type { ContractFields } from './parsedDocument';
import { findReason } from './terminationReason';

type ContractDates = Pick<ContractFields, 'hireDate' | 'noticeDate' | 'endDate'>;

/** One capture group per field of `DATE_FIELDS`. */
const DATE_LABEL =
  /(admissao|admitid[oa])|(data d[eo] aviso|aviso(?: previo)?:)|((?<!(?:causa d[eo]|cod|codigo) )afastamento|desligamento|demissao|(?:data d[ae]|dt) (?:rescisao|saida)|(?:rescisao|saida):)/g;
const DATE_FIELDS = ['hireDate', 'noticeDate', 'endDate'] as const;
const DATE = /\b(?=\d\d\/\d\d\/|\d\d \d\d \d{4})(\d\d).(\d\d).(\d{4}|\d\d)\b/g;
const LEADING_DATE = new RegExp(`^[: ]*(?:em )?${DATE.source}`);
/** In order of preference. The previous month's pay (field 23) is not always the salary. */
const PAY_LABELS = [/\bsal(?:ario)?(?: base| contratual| mensal| atual|:):?$/, /\bremuneracao\b/];

function toIsoDate([, day, month, year = '']: string[]): IsoDate | undefined {
  const date = `${year.padStart(4, '20')}-${month}-${day}`;
  return isIsoDate(date) ? date : undefined;
}

/** Each date follows its label, or stands under it on `nextLine`. */
function findLineDates(line: string, nextLine: string): ContractDates {
  const labels = [...line.matchAll(DATE_LABEL)];
  const datesBelow = line.match(DATE) ? [] : [...nextLine.matchAll(DATE)];
  const hasOwnLabels = nextLine.match(DATE_LABEL) !== null || /nasc/.test(line + nextLine);
  const dates: ContractDates = {};
  labels.forEach((label, index) => {
    const field = DATE_FIELDS.find((_, groupIndex) => label[groupIndex + 1]);
    const dateBelow = !hasOwnLabels && datesBelow.length === labels.length && datesBelow[index];
    const date = LEADING_DATE.exec(line.slice(label.index + label[0].length)) ?? dateBelow;
    const isoDate = date ? toIsoDate(date) : undefined;
    if (field && isoDate) dates[field] = isoDate;
  });
  return dates;
}

function findMonthlyPay(lines: string[], otherPairs: Pair[]): DecimalString | undefined {
  const amountsBesideLabel = PAY_LABELS.flatMap((pattern) =>
    otherPairs.filter(({ label }) => pattern.test(label)).map(({ amountWords }) => amountWords[0]),
  );
  const fieldIndex = lines.findIndex((line) => /^(?:23 )?remuneracao/.test(normalizeLabel(line)));
  const amountBelowLabel = fieldIndex === -1 ? '' : splitWords(lines[fieldIndex + 1] ?? '')[0];
  return [...amountsBesideLabel, amountBelowLabel]
    .map((word) => parseAmount(word ?? ''))
    .find((amount): amount is DecimalString => Number(amount) > 0);
}

/** `otherPairs` are the pairs of `lines` that are not rows of a money table. */
export function findContractFields(lines: string[], otherPairs: Pair[]): ContractFields {
  const labels = lines.map(normalizeLabel).filter((label) => label !== '');
  const dates = labels.reduce<ContractDates>(
    (found, label, index) => ({ ...findLineDates(label, labels[index + 1] ?? ''), ...found }),
    {},
  );
  const reason = findReason(labels);
  const monthlyPay = findMonthlyPay(lines, otherPairs);
  return { ...(reason && { reason }), ...dates, ...(monthlyPay && { monthlyPay }) };
}
