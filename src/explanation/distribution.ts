import { ZERO_AMOUNT, type Breakdown } from '../engine';
import type { ChartSegment, ResultItem, StackedBarChart } from './calcResult';
import { createStackedBar } from './charts';
import { formatDayAndMonth } from './format';
import type { Translator } from './translator';

function listSegments(breakdown: Breakdown, items: ResultItem[], t: Translator): ChartSegment[] {
  switch (breakdown.type) {
    case 'termination': {
      const date = formatDayAndMonth(breakdown.deadlines.payment);
      return [
        {
          label: t.resultNotices('distribution.employer', { date }),
          amount: breakdown.employerPayment,
        },
        { label: t.resultNotices('distribution.fgts'), amount: breakdown.fgtsPayment },
      ];
    }
    case 'net':
    case 'vacation':
    case 'thirteenth':
      return [
        { label: t.resultNotices('distribution.net'), amount: breakdown.net },
        ...items
          .filter(({ kind }) => kind === 'deduction')
          .map(({ label, amount }) => ({ label, amount })),
      ];
    case 'unemployment':
    case 'overtime':
      return [];
  }
}

/** Has no zero segment, and is undefined when none is left. */
export function createDistribution(
  breakdown: Breakdown,
  items: ResultItem[],
  t: Translator,
): StackedBarChart | undefined {
  const segments = listSegments(breakdown, items, t).filter(({ amount }) => amount !== ZERO_AMOUNT);
  return segments.length > 0 ? createStackedBar(segments) : undefined;
}
