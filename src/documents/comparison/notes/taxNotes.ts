import {
  addMoney,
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
import { sumValues } from '../../lineValues';
import { BONUS } from '../../parsing/labelRules';
import type { ParsedLine } from '../../parsing/parsedDocument';
import type { ComparisonContext } from '../context';
import { GROUP_ITEM_IDS } from '../groups';
import { hasLabel, isAbsenceDeduction, sumDocumentItems, type Row } from '../rows';
import { isMatch } from '../tolerance';
import { joinSentences, type Note } from './note';

const TAXES = {
  inss: { tax: 'inss', base: 'finalMonth', otherItemId: 'inssOnThirteenth' },
  incomeTax: { tax: 'incomeTax', base: 'finalMonth', otherItemId: 'incomeTaxOnThirteenth' },
  inssOnThirteenth: { tax: 'inss', base: 'thirteenth', otherItemId: 'inss' },
  incomeTaxOnThirteenth: { tax: 'incomeTax', base: 'thirteenth', otherItemId: 'incomeTax' },
} as const;
type TaxItemId = keyof typeof TAXES;
type AcceptedCause = 'finalMonth' | 'thirteenth' | 'otherLines' | 'sum';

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

/** The last month's bases that the document's other lines justify: a bonus is taxed, an absence is not. */
function listAdjustedBases(base: Money, lines: ParsedLine[]): Money[] {
  const bonuses = lines.filter(
    (line) => line.section === 'earning' && line.mappedItemId === null && hasLabel(line, BONUS),
  );
  const absences = sumValues(lines.filter(isAbsenceDeduction));
  return [[], ...bonuses.map((line) => [line]), bonuses].map((taxedLines) =>
    subtractDownToZero(addMoney(base, sumValues(taxedLines)), absences),
  );
}

/** Why the document's tax is right although it differs from the calculation's, when it is. */
function findAcceptedCause(
  row: Row,
  itemId: TaxItemId,
  context: ComparisonContext,
): AcceptedCause | undefined {
  const {
    breakdown,
    document: { lines },
  } = context;
  const { base, otherItemId } = TAXES[itemId];
  const documentBase = sumDocumentItems(lines, GROUP_ITEM_IDS[base]);
  const taxOnDocumentBase = calculateTaxOn(documentBase, itemId, context);
  if (isMatch(taxOnDocumentBase, row.documentAmount)) {
    const appBase = sumMoney(
      GROUP_ITEM_IDS[base].map((id) =>
        parseMoney(findItem(breakdown.items, id)?.amount ?? ZERO_AMOUNT),
      ),
    );
    return isMatch(documentBase, appBase) ? 'otherLines' : base;
  }
  const adjustedBases = base === 'finalMonth' ? listAdjustedBases(documentBase, lines) : [];
  if (
    adjustedBases.some((adjustedBase) =>
      isMatch(calculateTaxOn(adjustedBase, itemId, context), row.documentAmount),
    )
  ) {
    return 'otherLines';
  }
  const otherBase = sumDocumentItems(lines, GROUP_ITEM_IDS[TAXES[otherItemId].base]);
  const bothTaxes = addMoney(taxOnDocumentBase, calculateTaxOn(otherBase, otherItemId, context));
  return isMatch(bothTaxes, sumDocumentItems(lines, [itemId, otherItemId])) ? 'sum' : undefined;
}

export function describeTax(row: Row, itemId: TaxItemId, context: ComparisonContext): Note {
  const { t, breakdown, document } = context;
  const cause = findAcceptedCause(row, itemId, context);
  if (cause) return { text: t(`notes.taxFollows.${cause}`), isExplained: true };
  const { tax, base } = TAXES[itemId];
  const documentBase = sumDocumentItems(document.lines, GROUP_ITEM_IDS[base]);
  const areTablesOutdated = breakdown.warnings.some(({ code }) => code === 'tablesOutdated');
  return {
    text: joinSentences(
      areTablesOutdated && t('notes.taxTableOutdated'),
      t('notes.taxOnBase', {
        base: formatMoney(toDecimalString(documentBase)),
        tax: formatMoney(toDecimalString(calculateTaxOn(documentBase, itemId, context))),
      }),
      t(`notes.taxAdvice.${tax}`),
    ),
    isExplained: areTablesOutdated,
  };
}
