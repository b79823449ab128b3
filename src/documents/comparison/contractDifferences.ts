import { REASON_RULES, type TerminationReason } from '../../engine';
import { formatDate } from '../../explanation';
import { i18n } from '../../locales/i18n';
import type { DocumentItemId } from '../documentItems';
import type { ComparisonContext } from './context';
import { GROUP_ITEM_IDS } from './groups';

export interface ContractDifference {
  text: string;
  /** The items whose amount depends on the field. */
  itemIds: DocumentItemId[];
}

const SERVICE_ITEM_IDS: DocumentItemId[] = [
  'noticePay',
  ...GROUP_ITEM_IDS.thirteenth,
  ...GROUP_ITEM_IDS.vacation,
];

/** The form has one cause for the end of probation and of any fixed term: they share their rules. */
function isReasonDifferent(
  { input, breakdown }: ComparisonContext,
  reason: TerminationReason,
): boolean {
  return ![input.reason, breakdown.facts.effectiveReason].some(
    (enteredReason) => REASON_RULES[enteredReason] === REASON_RULES[reason],
  );
}

/** The contract fields that the document states differently from what the user entered. */
export function listContractDifferences(context: ComparisonContext): ContractDifference[] {
  const { t, input, document, language } = context;
  const dateDifferences = (['hireDate', 'endDate'] as const).flatMap((field) => {
    const documentDate = document.contract[field];
    if (documentDate === undefined || documentDate === input[field]) return [];
    const text = t(`contract.${field}`, {
      documentDate: formatDate(documentDate),
      enteredDate: formatDate(input[field]),
    });
    const itemIds: DocumentItemId[] =
      field === 'endDate' ? ['salaryBalance', ...SERVICE_ITEM_IDS] : SERVICE_ITEM_IDS;
    return { text, itemIds };
  });
  const { reason } = document.contract;
  if (reason === undefined || !isReasonDifferent(context, reason)) return dateDifferences;
  const reasonDifference: ContractDifference = {
    text: t('contract.reason', {
      reason: i18n.t(`inputSummary:reasons.${reason}`, { lng: language }),
    }),
    itemIds: [...SERVICE_ITEM_IDS, 'noticeDeduction', 'earlyTerminationIndemnity'],
  };
  return [reasonDifference, ...dateDifferences];
}
