import {
  calculatePayrollTaxes,
  findItem,
  getTables,
  parseMoney,
  subtractDownToZero,
  sumMoney,
  toDecimalString,
  ZERO_AMOUNT,
  type Money,
} from '../../../engine';
import { formatMoney } from '../../../explanation';
import type { DocumentItemId } from '../../documentItems';
import type { ComparisonContext } from '../context';
import { GROUP_ITEM_IDS } from '../groups';
import { sumDocumentItems, type Row } from '../rows';
import { isMatch } from '../tolerance';
import { joinSentences, type Note } from './note';

const TAXES = {
  inss: { tax: 'inss', base: 'finalMonth' },
  incomeTax: { tax: 'incomeTax', base: 'finalMonth' },
  inssOnThirteenth: { tax: 'inss', base: 'thirteenth' },
  incomeTaxOnThirteenth: { tax: 'incomeTax', base: 'thirteenth' },
} as const;
type TaxItemId = keyof typeof TAXES;

export function isTaxItem(itemId: DocumentItemId | null): itemId is TaxItemId {
  return itemId !== null && itemId in TAXES;
}

/** The tax that the document's own earnings would pay. */
function calculateTaxOn(base: Money, itemId: TaxItemId, context: ComparisonContext): Money {
  const { input, breakdown, document } = context;
  const isThirteenth = TAXES[itemId].base === 'thirteenth';
  const total = toDecimalString(base);
  const alimony = toDecimalString(sumDocumentItems(document.lines, ['alimony']));
  const taxes = calculatePayrollTaxes(
    {
      income: { terms: [total], total },
      dependents: input.dependents,
      alimony: isThirteenth ? undefined : alimony,
      isThirteenth,
    },
    getTables(input.endDate),
    getTables(input.paymentDate ?? input.endDate),
  );
  const operands = findItem(breakdown.items, itemId)?.operands;
  const paidTax = operands && 'paidTax' in operands ? operands.paidTax : ZERO_AMOUNT;
  return subtractDownToZero(parseMoney(taxes[TAXES[itemId].tax].amount), parseMoney(paidTax));
}

export function describeTax(row: Row, itemId: TaxItemId, context: ComparisonContext): Note {
  const { t, breakdown, document } = context;
  const { tax, base } = TAXES[itemId];
  const baseItemIds = GROUP_ITEM_IDS[base];
  const documentBase = sumDocumentItems(document.lines, baseItemIds);
  const appBase = sumMoney(
    baseItemIds.map((id) => parseMoney(findItem(breakdown.items, id)?.amount ?? ZERO_AMOUNT)),
  );
  const taxOnDocumentBase = calculateTaxOn(documentBase, itemId, context);
  const isBaseDifferent = !isMatch(documentBase, appBase);
  if (isMatch(taxOnDocumentBase, row.documentAmount)) {
    return { text: t(`notes.taxFollows.${isBaseDifferent ? base : 'alimony'}`), isExplained: true };
  }
  const areTablesOutdated = breakdown.warnings.some(({ code }) => code === 'tablesOutdated');
  return {
    text: joinSentences(
      areTablesOutdated && t('notes.taxTableOutdated'),
      t('notes.taxOnBase', {
        base: formatMoney(toDecimalString(documentBase)),
        tax: formatMoney(toDecimalString(taxOnDocumentBase)),
      }),
      t(`notes.taxAdvice.${tax}`),
    ),
    isExplained: areTablesOutdated,
  };
}
