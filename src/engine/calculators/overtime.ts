import type { SimpleBreakdown } from '../breakdown';
import { listCommonWarnings } from '../commonWarnings';
import { calculateTotals, createItem, createItemSum, type MoneyItemOf } from '../moneyItems';
import { parseHours, parseTotalMinutes } from '../hours';
import type { DecimalString, HoursString, OvertimeInput } from '../input';
import type { LegalReferenceId } from '../legalReferences';
import { applyRate, parseMoney, prorateMoney, toDecimalString } from '../money';
import type { Sum } from '../operands';
import { getReferenceDate, getTables } from '../tables/tableLookup';

const OVERTIME_RULES = {
  overtime50: { multiplier: '1.5', legalRefs: ['constitution:7:XVI', 'clt:59'] },
  overtime100: { multiplier: '2', legalRefs: ['law605:9', 'clt:59'] },
} satisfies Record<string, { multiplier: DecimalString; legalRefs: LegalReferenceId[] }>;

function calculateOvertimePay<Id extends keyof typeof OVERTIME_RULES>(
  id: Id,
  hours: HoursString,
  { monthlySalary, monthlyHours }: OvertimeInput,
): MoneyItemOf<Id> {
  const { multiplier, legalRefs } = OVERTIME_RULES[id];
  const { numerator, denominator } = parseHours(hours);
  const salary = parseMoney(monthlySalary);
  return createItem(
    id,
    'earning',
    prorateMoney(applyRate(salary, multiplier), numerator, monthlyHours * denominator),
    {
      salary: toDecimalString(salary),
      monthlyHours,
      multiplier,
      hours,
      totalMinutes: parseTotalMinutes(hours),
    },
    legalRefs,
  );
}

/** Lei 605 art. 7; Súmula 172 TST. */
function calculateWeeklyRestPay(
  base: Sum,
  { workingDays, restDays }: OvertimeInput,
): MoneyItemOf<'weeklyRestPay'> {
  return createItem(
    'weeklyRestPay',
    'earning',
    prorateMoney(parseMoney(base.total), restDays, workingDays),
    { base, workingDays, restDays },
    ['law605:7', 'tstPrecedent:172'],
  );
}

/** Every amount is before tax. */
export function calculateOvertime(input: OvertimeInput): SimpleBreakdown {
  const date = getReferenceDate(input);
  const tables = getTables(date);
  const overtimeItems = [
    calculateOvertimePay('overtime50', input.hours50, input),
    calculateOvertimePay('overtime100', input.hours100, input),
  ];
  const restPay = calculateWeeklyRestPay(createItemSum(overtimeItems), input);
  return {
    type: 'overtime',
    ...calculateTotals([...overtimeItems, restPay]),
    tableVersion: tables.version,
    warnings: listCommonWarnings(input.monthlySalary, tables, date),
  };
}
