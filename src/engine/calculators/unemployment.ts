import type { SimpleBreakdown } from '../breakdown';
import { listCommonWarnings } from '../commonWarnings';
import { calculateTotals, createItem, type MoneyItem, type MoneyItemOf } from '../moneyItems';
import type { DecimalString, TerminationReason, UnemploymentInput } from '../input';
import { getItemAmount } from '../items';
import {
  addMoney,
  applyRate,
  exceedsMoney,
  getLargerMoney,
  getSmallerMoney,
  multiplyMoney,
  parseConstant,
  parseMoney,
  prorateMoney,
  roundMoney,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_AMOUNT,
  ZERO_MONEY,
  type Money,
} from '../money';
import type { InstallmentOperands } from '../operands';
import { getReferenceDate, getUnemploymentTables } from '../tables/tableLookup';
import type { TaxTables } from '../tables/taxTables';
import { REASON_RULES } from '../termination/reasons';

interface RequestRule {
  requiredMonths: number;
  qualifyingMonths: number;
}

/** Lei 7.998 art. 3, I. */
function getRequestRule(priorRequests: number): RequestRule {
  if (priorRequests === 0) return { requiredMonths: 12, qualifyingMonths: 18 };
  if (priorRequests === 1) return { requiredMonths: 9, qualifyingMonths: 12 };
  return { requiredMonths: 6, qualifyingMonths: 6 };
}

/** Lei 7.998 art. 4 §2. */
function countInstallments(monthsWorked: number): number {
  if (monthsWorked >= 24) return 5;
  return monthsWorked >= 12 ? 4 : 3;
}

/** Lei 7.998 art. 3: eligibility by `reason` alone. */
export function createReasonEligibility(
  reason: TerminationReason,
): MoneyItemOf<'unemploymentEligibility'> {
  const { hasUnemploymentInsurance, legalRefs } = REASON_RULES[reason];
  const status = hasUnemploymentInsurance ? 'eligibleReason' : 'ineligibleReason';
  return createItem('unemploymentEligibility', 'info', ZERO_MONEY, { status, reason }, [
    'law7998:3',
    ...legalRefs,
  ]);
}

function findIneligibility(
  input: UnemploymentInput,
): MoneyItemOf<'unemploymentEligibility'> | undefined {
  const { reason = 'withoutCause', monthsWorkedLast36: monthsWorked, priorRequests } = input;
  if (!REASON_RULES[reason].hasUnemploymentInsurance) return createReasonEligibility(reason);
  const { requiredMonths } = getRequestRule(priorRequests);
  if (monthsWorked >= requiredMonths) return undefined;
  return createItem(
    'unemploymentEligibility',
    'info',
    ZERO_MONEY,
    { status: 'tooFewMonths', monthsWorked, requiredMonths, requestNumber: priorRequests + 1 },
    ['law7998:3'],
  );
}

/** Lei 7.998 art. 5 §1. */
function calculateAverageSalary(lastSalaries: DecimalString[]): MoneyItemOf<'averageSalary'> {
  const salaries = lastSalaries.map(parseMoney);
  return createItem(
    'averageSalary',
    'info',
    prorateMoney(sumMoney(salaries), 1, salaries.length),
    { salaries: salaries.map(toDecimalString) },
    ['law7998:5:1'],
  );
}

function applyBracket(average: Money, tables: TaxTables): InstallmentOperands['bracket'] {
  let lowerLimit = ZERO_AMOUNT;
  for (const { upTo, rate, fixed } of tables.unemploymentBrackets) {
    if (!exceedsMoney(average, parseConstant(upTo))) {
      const excess = subtractMoney(average, parseConstant(lowerLimit));
      const amount = roundMoney(addMoney(parseConstant(fixed), applyRate(excess, rate)));
      return { lowerLimit, rate, fixed, amount: toDecimalString(amount) };
    }
    lowerLimit = upTo;
  }
  return undefined;
}

/** Lei 7.998 art. 5: the bracket's amount, between the minimum wage and the ceiling. */
function calculateInstallment(
  average: MoneyItemOf<'averageSalary'>,
  tables: TaxTables,
): MoneyItemOf<'installmentAmount'> {
  const bracket = applyBracket(average.amount, tables);
  const floor = parseConstant(tables.minimumWage);
  const ceiling = parseConstant(tables.unemploymentCeiling);
  const bracketAmount = bracket ? getItemAmount(bracket) : ceiling;
  const operands: InstallmentOperands = {
    averageSalary: toDecimalString(average.amount),
    bracket,
    tableVersion: tables.version,
  };
  if (!bracket || exceedsMoney(bracketAmount, ceiling)) operands.appliedLimit = 'ceiling';
  if (exceedsMoney(floor, bracketAmount)) operands.appliedLimit = 'minimumWage';
  const amount = getLargerMoney(floor, getSmallerMoney(bracketAmount, ceiling));
  return createItem('installmentAmount', 'info', amount, operands, ['law7998:5']);
}

function calculateBenefit(
  { monthsWorkedLast36: monthsWorked, priorRequests }: UnemploymentInput,
  installment: MoneyItemOf<'installmentAmount'>,
): MoneyItemOf<'unemploymentBenefit'> {
  const installmentCount = countInstallments(monthsWorked);
  return createItem(
    'unemploymentBenefit',
    'earning',
    multiplyMoney(installment.amount, installmentCount),
    {
      installmentAmount: toDecimalString(installment.amount),
      installmentCount,
      monthsWorked,
      ...getRequestRule(priorRequests),
    },
    ['law7998:3', 'law7998:4'],
  );
}

function listItems(input: UnemploymentInput, tables: TaxTables): MoneyItem[] {
  const ineligibility = findIneligibility(input);
  if (ineligibility) return [ineligibility];
  const average = calculateAverageSalary(input.last3Salaries);
  const installment = calculateInstallment(average, tables);
  return [average, installment, calculateBenefit(input, installment)];
}

export function calculateUnemployment(input: UnemploymentInput): SimpleBreakdown {
  const date = getReferenceDate(input);
  const tables = getUnemploymentTables(date);
  const averageSalary = toDecimalString(calculateAverageSalary(input.last3Salaries).amount);
  return {
    type: 'unemployment',
    ...calculateTotals(listItems(input, tables)),
    tableVersion: tables.version,
    warnings: listCommonWarnings(averageSalary, tables, date),
  };
}
