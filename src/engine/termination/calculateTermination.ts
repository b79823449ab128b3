import type { TerminationBreakdown } from '../breakdown';
import { createReasonEligibility } from '../calculators/unemployment';
import { calculateFamilyAllowance } from '../commonItems';
import type { TerminationInput } from '../input';
import { calculateTotals, createItemSum, getItemAmount, sumItems } from '../items';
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
  return { input, facts, rules: REASON_RULES[facts.effectiveReason], tables, incomeTaxTables };
}

export function calculateTermination(input: TerminationInput): TerminationBreakdown {
  const context = createContext(input);
  const { facts, tables } = context;
  const deadlines = calculateDeadlines(input.endDate);

  const finalMonthItems = listFinalMonthItems(context);
  const finalMonthIncome = createItemSum(finalMonthItems);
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
      facts.remuneration.total,
      input.familyAllowanceChildCount ?? 0,
      facts.balanceDays.paidDays,
      tables,
    ),
    noticePay,
    ...thirteenthItems,
    ...listVacationItems(context),
    earlyEndItem?.kind === 'earning' ? earlyEndItem : undefined,
  ];

  const deductions = listDeductions(context, finalMonthIncome, thirteenth);
  const capped = capDeductions(deductions, sumItems(employerEarnings));
  const fgts = calculateFgtsItems(context, {
    finalMonth: parseMoney(finalMonthIncome.total),
    notice: getItemAmount(noticePay),
    thirteenth: subtractDownToZero(
      sumItems(thirteenthItems),
      parseOptionalMoney(getThirteenthAdvance(input)),
    ),
  });

  const totals = calculateTotals([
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
    ...totals,
    employerPayment: toDecimalString(
      subtractMoney(parseMoney(totals.net), getItemAmount(fgts.fine)),
    ),
    fgtsPayment: fgts.fine.amount,
    tableVersion: tables.version,
    warnings: listTerminationWarnings(context, deductions, capped.uncoveredAmount),
    facts,
    deadlines,
  };
}
