// Prints the process's UTC offset and a digest of seeded results, for comparison across time zones.
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';

import { calculateBreakdown, countMonthDays, findUpcomingGains } from '../../src/engine';
import { explainBreakdown } from '../../src/explanation';
import { calcInputArbitrary, PROPERTY_OPTIONS } from './calcInputArbitraries';
import { TERMINATION } from './calcInputs';

/** Days that Pacific/Apia and Pacific/Kiritimati skipped, and one with no midnight in São Paulo. */
const SKIPPED_DATES = ['2011-12-30', '1994-12-31', '2018-11-04'];

const inputs = [
  ...fc.sample(calcInputArbitrary, PROPERTY_OPTIONS),
  ...SKIPPED_DATES.map((hireDate) => ({ ...TERMINATION, hireDate })),
];
const results = [
  inputs.map((input) => {
    const breakdown = calculateBreakdown(input);
    return [breakdown, explainBreakdown(breakdown, { input, language: 'pt-BR', computedAt: '' })];
  }),
  Array.from({ length: 12 }, (_, index) => countMonthDays(2026, index + 1)),
  findUpcomingGains(TERMINATION, TERMINATION.endDate),
];

process.stdout.write(
  JSON.stringify({
    offsetMinutes: new Date('2026-06-15T12:00:00Z').getTimezoneOffset(),
    digest: createHash('sha256').update(JSON.stringify(results)).digest('hex'),
  }),
);
