import type { TerminationFacts } from '../breakdown';
import type { TerminationInput } from '../input';
import type { TaxTables } from '../tables/taxTables';
import type { ReasonRules } from './reasons';

/** What every termination item is calculated from. */
export interface TerminationContext {
  input: TerminationInput;
  facts: TerminationFacts;
  rules: ReasonRules;
  tables: TaxTables;
  incomeTaxTables: TaxTables;
}
