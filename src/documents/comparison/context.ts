import type { TFunction } from 'i18next';

import type { TerminationBreakdown, TerminationInput } from '../../engine';
import type { Language } from '../../locales/languages';
import type { ParsedDocument } from '../parsing/parsedDocument';

export interface ComparisonRequest {
  input: TerminationInput;
  breakdown: TerminationBreakdown;
  /** As the user left it after the review. */
  document: ParsedDocument;
  /** The ids of the deductions that the user recognizes. */
  acknowledgedIds: readonly string[];
  language: Language;
}

export interface ComparisonContext extends ComparisonRequest {
  t: TFunction<'comparison'>;
  /** A line may have been skipped or misread, so nothing can be called missing with certainty. */
  isReadingDoubtful: boolean;
}
