/** "1.500,00", "1500,00" or "R$ 1.500,00", with an optional sign or credit/debit letter. */
const AMOUNT =
  /^(?<prefix>[-−+(])?\s?(?:R\$\s?)?(?<infix>-)?(?<number>(?:\d{1,3}(?:\.\d{3})+|\d+),\d{2})\s?(?<suffix>[-−+)CDPV])?$/;
/** The same shape as OCR damages it: either separator, and "RS" or "A$" for "R$". */
const DAMAGED_AMOUNT =
  /^(?<prefix>-)?(?:R[$S5s8§]?|[AN][$S]|\$)?(?<integer>[1-9]\d{0,2}(?:[.,]?\d{3})*|0)[.,]{1,2}(?<cents>\d{2})(?<suffix>[-CD])?$/;
/** Spaces, and what the remains of a table rule read as. */
const STRAY_MARKS = /\s|^[|[\]'"“‘.:_]+|[|[\]!'"”’.,:_]+$/g;

export interface Amount {
  /** The digits and separators alone, such as "1.500,00". */
  number: string;
  /** The sign or letter that marks the amount as an earning or a deduction. */
  marker?: string;
}

export function parseAmount(text: string): Amount | undefined {
  const groups = AMOUNT.exec(text)?.groups;
  if (!groups?.number) return undefined;
  return { number: groups.number, marker: groups.prefix ?? groups.infix ?? groups.suffix };
}

/** Restores the separators of a recognized amount. It never adds, drops or changes a digit. */
export function normalizeRecognizedAmount(text: string): string | undefined {
  const groups = DAMAGED_AMOUNT.exec(text.replace(STRAY_MARKS, ''))?.groups;
  if (!groups?.integer) return undefined;
  const integer = groups.integer.replace(/\D/g, '').replace(/\B(?=(\d{3})+$)/g, '.');
  return `${groups.prefix ?? ''}${integer},${groups.cents}${groups.suffix ?? ''}`;
}

/** For a value whose comma was too faint to read: its last two digits are the centavos. */
export function restoreSeparators(text: string): string | undefined {
  return normalizeRecognizedAmount(text.replace(STRAY_MARKS, '').replace(/(\d)(\d{2})$/, '$1,$2'));
}
