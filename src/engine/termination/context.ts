import type { TerminationFacts } from '../breakdown';
import type { TerminationInput } from '../input';
import type { Money } from '../money';
import type { TaxTables } from '../tables/taxTables';
import type { ReasonRules } from './reasons';

/** What every termination item is calculated from. */
export interface TerminationContext {
  input: TerminationInput;
  facts: TerminationFacts;
  /** `facts.remuneration.total`, parsed. */
  monthlyPay: Money;
  rules: ReasonRules;
  tables: TaxTables;
  incomeTaxTables: TaxTables;
}
