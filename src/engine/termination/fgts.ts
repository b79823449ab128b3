import {
  createItem,
  createSum,
  getItemMoney,
  type MoneyItemOf,
  type OptionalItem,
} from '../moneyItems';
import { applyPercent, parseMoney, sumMoney, toDecimalString, type Money } from '../money';
import type { TerminationContext } from './context';

/** Lei 8.036 art. 15. */
const DEPOSIT_PERCENT = 8;

/** The termination pay on which a deposit is due. */
interface DepositBases {
  finalMonth: Money;
  notice: Money;
  /** Less its advance, whose deposit was made when the advance was paid. */
  thirteenth: Money;
}

interface FgtsItems {
  fine: MoneyItemOf<'fgtsFine'>;
  infoItems: OptionalItem[];
}

function estimateBalance({ facts, monthlyPay }: TerminationContext): MoneyItemOf<'fgtsEstimate'> {
  const { remuneration, serviceMonths } = facts;
  return createItem(
    'fgtsEstimate',
    'info',
    applyPercent(monthlyPay, DEPOSIT_PERCENT * serviceMonths),
    { remuneration, percent: DEPOSIT_PERCENT, serviceMonths },
    ['law8036:15'],
  );
}

/** Lei 8.036 art. 18 §1. */
function calculateFine(
  { input, rules }: TerminationContext,
  balance: Money,
): MoneyItemOf<'fgtsFine'> {
  const percent = rules.finePercent;
  const isBalanceEstimated = input.fgtsBalance === undefined;
  return createItem(
    'fgtsFine',
    'earning',
    applyPercent(balance, percent),
    { base: toDecimalString(balance), percent, isBalanceEstimated },
    ['law8036:18:1', ...rules.legalRefs],
  );
}

/** Lei 8.036 art. 18. An estimated balance already covers the final month. */
function calculateDeposit(
  { input }: TerminationContext,
  { finalMonth, notice, thirteenth }: DepositBases,
): MoneyItemOf<'fgtsDeposit'> {
  const isBalanceEstimated = input.fgtsBalance === undefined;
  const terms = isBalanceEstimated ? [notice, thirteenth] : [finalMonth, notice, thirteenth];
  return createItem(
    'fgtsDeposit',
    'info',
    applyPercent(sumMoney(terms), DEPOSIT_PERCENT),
    { base: createSum(terms), percent: DEPOSIT_PERCENT, isBalanceEstimated },
    ['law8036:18'],
  );
}

function calculateFineOnDeposit(
  { rules }: TerminationContext,
  deposit: MoneyItemOf<'fgtsDeposit'>,
): MoneyItemOf<'fgtsFineOnDeposit'> {
  const percent = rules.finePercent;
  return createItem(
    'fgtsFineOnDeposit',
    'info',
    applyPercent(deposit.amount, percent),
    { base: toDecimalString(deposit.amount), percent },
    ['law8036:18:1'],
  );
}

/** Lei 8.036 arts. 20 and 20-A: the birthday withdrawal option releases only the fines. */
function calculateWithdrawal(
  { input, rules }: TerminationContext,
  deposits: Money[],
  fines: Money[],
): MoneyItemOf<'fgtsWithdrawal'> | undefined {
  const percent = rules.withdrawalPercent;
  if (percent === 0) return undefined;
  const hasBirthdayWithdrawal = input.hasBirthdayWithdrawal ?? false;
  const terms = hasBirthdayWithdrawal ? fines : [...deposits, ...fines];
  return createItem(
    'fgtsWithdrawal',
    'info',
    applyPercent(sumMoney(terms), percent),
    { base: createSum(terms), percent, hasFine: rules.finePercent > 0, hasBirthdayWithdrawal },
    [hasBirthdayWithdrawal ? 'law8036:20-A' : 'law8036:20', ...rules.legalRefs],
  );
}

export function calculateFgtsItems(context: TerminationContext, bases: DepositBases): FgtsItems {
  const { fgtsBalance } = context.input;
  const estimate = fgtsBalance === undefined ? estimateBalance(context) : undefined;
  const balance = fgtsBalance === undefined ? getItemMoney(estimate) : parseMoney(fgtsBalance);
  const fine = calculateFine(context, balance);
  const deposit = calculateDeposit(context, bases);
  const fineOnDeposit = calculateFineOnDeposit(context, deposit);
  const withdrawal = calculateWithdrawal(
    context,
    [balance, deposit.amount],
    [fine.amount, fineOnDeposit.amount],
  );
  return { fine, infoItems: [estimate, deposit, fineOnDeposit, withdrawal] };
}
