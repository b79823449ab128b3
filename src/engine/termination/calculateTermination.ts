import type { TerminationBreakdown } from '../breakdown';
import { createReasonEligibility } from '../calculators/unemployment';
import { calculateFamilyAllowance } from '../commonItems';
import { calculateTotals, createItemSum, getItemMoney, sumItems } from '../moneyItems';
import type { TerminationInput } from '../input';
import {
  parseMoney,
  parseOptionalMoney,
  subtractDownToZero,
  subtractMoney,
  toDecimalString,
} from '../money';
import { getTables } from '../tables/tableLookup';
import type { TerminationContext } from './context';
import { calculateDeadlines, calculateLatePaymentFine } from './deadlines';
import { capDeductions } from './deductionCap';
import { getThirteenthAdvance, listDeductions } from './deductions';
import { calculateEarlyEndItem } from './earlyEnd';
import { calculateFacts } from './facts';
import { calculateFgtsItems } from './fgts';
import { listFinalMonthItems } from './finalMonth';
import { calculateNoticePay } from './notice';
import { REASON_RULES } from './reasons';
import { calculateThirteenthItems } from './thirteenth';
import { listVacationItems } from './vacation';
import { listTerminationWarnings } from './warnings';

function createContext(input: TerminationInput): TerminationContext {
  const tables = getTables(input.endDate);
  const incomeTaxTables = getTables(input.paymentDate ?? input.endDate);
  const facts = calculateFacts(input, tables);
  const monthlyPay = parseMoney(facts.remuneration.total);
  const rules = REASON_RULES[facts.effectiveReason];
  return { input, facts, monthlyPay, rules, tables, incomeTaxTables };
}

export function calculateTermination(input: TerminationInput): TerminationBreakdown {
  const context = createContext(input);
  const { facts, tables } = context;
  const deadlines = calculateDeadlines(input.endDate);

  const finalMonthItems = listFinalMonthItems(context);
  const noticePay = calculateNoticePay(context);
  const thirteenth = calculateThirteenthItems(context);
  const thirteenthItems = [
    input.isThirteenthPaid ? undefined : thirteenth.earned,
    thirteenth.onNotice,
  ];
  const earlyEndItem = calculateEarlyEndItem(context);
  const employerEarnings = [
    ...finalMonthItems,
    calculateFamilyAllowance(
      context.monthlyPay,
      input.familyAllowanceChildCount ?? 0,
      facts.balanceDays.paidDays,
      tables,
    ),
    noticePay,
    ...thirteenthItems,
    ...listVacationItems(context),
    earlyEndItem?.kind === 'earning' ? earlyEndItem : undefined,
  ];

  const uncappedDeductions = listDeductions(context, createItemSum(finalMonthItems), thirteenth);
  const capped = capDeductions(uncappedDeductions, sumItems(employerEarnings));
  const fgts = calculateFgtsItems(context, {
    finalMonth: sumItems(finalMonthItems),
    notice: getItemMoney(noticePay),
    thirteenth: subtractDownToZero(
      sumItems(thirteenthItems),
      parseOptionalMoney(getThirteenthAdvance(input)),
    ),
  });

  const { items, gross, deductions, net } = calculateTotals([
    ...employerEarnings,
    fgts.fine,
    ...capped.items,
    ...fgts.infoItems,
    calculateLatePaymentFine(context, deadlines.payment),
    earlyEndItem?.kind === 'info' ? earlyEndItem : undefined,
    createReasonEligibility(facts.effectiveReason),
  ]);
  return {
    type: 'termination',
    items,
    gross,
    deductions,
    net,
    employerPayment: toDecimalString(subtractMoney(parseMoney(net), fgts.fine.amount)),
    fgtsPayment: toDecimalString(fgts.fine.amount),
    tableVersion: tables.version,
    warnings: listTerminationWarnings(context, uncappedDeductions, capped.uncoveredAmount),
    facts,
    deadlines,
  };
}
