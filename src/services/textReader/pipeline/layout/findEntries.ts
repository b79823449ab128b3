import type { DocumentSection } from '../../../../documents';
import { parseAmount } from '../amounts';
import { type Box, getCenterY, isOnSameLine } from '../geometry';
import { groupIntoRuns } from '../groupIntoRuns';
import type { Fragment, Page, Rules } from '../page';
import { isUnreadableAmount } from '../valueColumns';
import { containsCenter, findClosedCell, findNextCell } from './cells';
import { findOwner } from './findOwner';
import { findSection, type Header, isHeaderText, isInReferenceColumn, toHeader } from './headers';
import { buildLabels, isTotalLabel, type Label } from './labels';
import { splitFragment } from './splitFragment';
import { resolveTypeColumn } from './typeColumn';

export interface Value {
  /** Undefined when the amount is unreadable. */
  number?: string;
  section?: DocumentSection;
}

/** A label with the values that belong to it, from left to right. */
export interface Entry {
  label: string;
  values: Value[];
}

const SECTIONS_BY_MARKER: Record<string, DocumentSection> = {
  P: 'earning',
  V: 'earning',
  C: 'earning',
  '+': 'earning',
  D: 'deduction',
  '-': 'deduction',
  '−': 'deduction',
  '(': 'deduction',
};
/** A column of its own that marks each row as an earning or a deduction. */
const MARKER = /^\(?([PVCD])\)?$|^\(([-+])\)$/;
/** Labels with no three-letter word. Other such text is a quantity, or a detached "R$". */
const SHORT_LABEL = /\b(?:I\.? ?R|V\.? ?[ART]|H\.? ?E)\b|[A-Z]\. ?[A-Z]|13[º°]/;

/** A cell of the reference column, such as "20 dia(s)" or "6/12 avos". */
const QUANTITY = /^\d[\dO.,:/]* ?(?:dia|m[eê]s|hora|hr|avo)(?:e?s|\(e?s\))?$/i;
const TYPED_RULE = /^[-=*+]{4,}$/;
/** A title such as "T O T A I S". OCR keeps only some of its spaces. */
const SPACED_WORD = /^(?=(?:.* )?\p{Lu}(?: |$))(?:\p{Lu}{1,3} ){3,}\p{Lu}{1,3}$/u;
const DATE = /\d\/\d\d\/\d/;

const isAmount = ({ text }: Fragment): boolean => parseAmount(text) !== undefined;

const hasWord = ({ text }: Fragment): boolean => /\p{L}{3}/u.test(text);

function joinSpacedWord(fragment: Fragment): Fragment {
  const { text } = fragment;
  return SPACED_WORD.test(text) ? { ...fragment, text: text.replaceAll(' ', '') } : fragment;
}

function isFirstAmountBeside(amount: Box, fragment: Box, fragments: Fragment[]): boolean {
  const isBetween = (other: Box): boolean => fragment.left < other.left && other.left < amount.left;
  return (
    amount.left > fragment.left &&
    isOnSameLine(amount, fragment) &&
    !fragments.some((other) => isBetween(other) && isOnSameLine(other, fragment) && hasWord(other))
  );
}

/** Whether `fragment` is in a cell whose neighbor is for its value, and so holds only a label. */
function isInLabelCell(fragment: Fragment, { fragments, rules }: Page): boolean {
  const nextCell = findNextCell(rules, fragment);
  return (
    nextCell !== undefined &&
    !fragments.some((other) => containsCenter(nextCell, other) && hasWord(other))
  );
}

/** A header's word is a label when an amount follows it, or when it is one line of a longer text. */
function findHeaderFragments(fragments: Fragment[], rules: Rules): Fragment[] {
  const amounts = fragments.filter(isAmount);
  const texts = fragments.filter((fragment) => hasWord(fragment) && !isHeaderText(fragment.text));
  return fragments.filter((fragment) => {
    if (!isHeaderText(fragment.text)) return false;
    const cell = findClosedCell(rules, fragment);
    const cellTexts = texts.filter((text) => cell && containsCenter(cell, text));
    const isWrapped =
      cellTexts.some((text) => !isOnSameLine(text, fragment)) &&
      isInLabelCell(fragment, { fragments, rules });
    return (
      !isWrapped && !amounts.some((amount) => isFirstAmountBeside(amount, fragment, fragments))
    );
  });
}

function sortInReadingOrder(labels: Label[]): Label[] {
  const firstLines = labels.map((label) => ({
    ...label,
    bottom: label.top + label.lineHeight,
    label,
  }));
  return groupIntoRuns(firstLines, () => true)
    .sort((first, second) => getCenterY(first) - getCenterY(second))
    .flatMap((row) => row.items.map(({ label }) => label));
}

/** The totals under a table do not keep to its columns, so a total's only amount is its value. */
function omitReferences(label: Label, amounts: Fragment[], headers: Header[]): Fragment[] {
  if (isTotalLabel(label.text) && amounts.length === 1) return amounts;
  return amounts.filter((amount) => !isInReferenceColumn(headers, amount));
}

function toValue(amount: Fragment, headers: Header[], fragments: Fragment[]): Value {
  const { number, marker } = parseAmount(amount.text) ?? {};
  const markerCell = fragments.find(
    (fragment) => isOnSameLine(fragment, amount) && MARKER.test(fragment.text),
  );
  const headerSection = findSection(headers, amount);
  const cellMarker = headerSection ? undefined : markerCell?.text.replace(/[()]/g, '');
  return { number, section: SECTIONS_BY_MARKER[marker ?? cellMarker ?? ''] ?? headerSection };
}

/**
 * Pairs the labels of a page with its amounts. `inheritedHeaders` are those of the previous page,
 * for a table that continues without repeating them.
 */
export function findEntries(
  page: Page,
  inheritedHeaders: Header[],
): { entries: Entry[]; headers: Header[] } {
  const fragments = resolveTypeColumn(
    page.fragments
      .filter(({ text }) => !TYPED_RULE.test(text))
      .map(joinSpacedWord)
      .flatMap((fragment) =>
        isInLabelCell(fragment, page) ? [fragment] : splitFragment(fragment, page.fragments),
      ),
  );
  const headerFragments = findHeaderFragments(fragments, page.rules);
  const headers = [...inheritedHeaders, ...headerFragments.map(toHeader)];
  const content = fragments.filter((fragment) => !headerFragments.includes(fragment));
  const amounts = content
    .filter(({ text }) => !MARKER.test(text) && !SHORT_LABEL.test(text))
    .filter((fragment) => isAmount(fragment) || isUnreadableAmount(fragment, content))
    .sort((first, second) => first.right - second.right);
  const labels = buildLabels(
    content.filter((fragment) => !amounts.includes(fragment) && !MARKER.test(fragment.text)),
    amounts,
    page.rules,
  );
  const owners = labels.filter(
    (label) => (hasWord(label) && !QUANTITY.test(label.text)) || SHORT_LABEL.test(label.text),
  );
  const ownedAmounts = amounts.map((amount) => ({
    owner: findOwner(owners, amount, page.rules),
    amount,
  }));
  const listAmounts = (label: Label): Fragment[] =>
    ownedAmounts.filter(({ owner }) => owner === label).map(({ amount }) => amount);
  const entries = sortInReadingOrder(
    labels.filter((label) => owners.includes(label) || DATE.test(label.text)),
  ).map((label) => ({
    label: label.text,
    values: omitReferences(label, listAmounts(label), headers).map((amount) =>
      toValue(amount, headers, content),
    ),
  }));
  return { entries, headers };
}
