import type { CalculatorType, ItemId, ItemOf } from '../../engine';
import type { LegalLink, ResultItem } from '../calcResult';
import type { Translator } from '../translator';

/** The part of a `ResultItem` that differs by item id. */
export interface ItemText extends Pick<ResultItem, 'caption' | 'amountText' | 'chart'> {
  /** Replaces the item's termination label. */
  label?: string;
  /** The lines of the formula. The last one gives the item's amount. */
  steps: string[];
  /** The sentences of the rationale. `false` stands for one that does not apply. */
  sentences: (string | false)[];
  table?: { version: string; links: LegalLink[] };
}

export type ItemExplainer<Id extends ItemId> = (
  item: ItemOf<Id>,
  t: Translator,
  calculatorType: CalculatorType,
) => ItemText;
