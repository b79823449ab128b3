import { monthsInYear } from 'date-fns/constants';

import type { Twelfths } from '../engine';
import type { ChartSegment, MonthStripChart, StackedBarChart } from './calcResult';
import { formatMoney, formatMonthName } from './format';
import type { Translator } from './translator';

/** Twelve cells from the start of the period, shifted forward when the twelfths run past its end. */
export function createMonthStrip(
  { count, periodStartMonth, offset }: Twelfths,
  t: Translator,
): MonthStripChart {
  const firstCellOffset = Math.max(0, offset + count - monthsInYear);
  const months = Array.from({ length: monthsInYear }, (_, index) => {
    const cellOffset = firstCellOffset + index;
    return {
      initial: formatMonthName(periodStartMonth + cellOffset, t.language)
        .charAt(0)
        .toUpperCase(),
      isCounted: cellOffset >= offset && cellOffset < offset + count,
    };
  });
  const month = formatMonthName(periodStartMonth + offset, t.language);
  return {
    type: 'monthStrip',
    months,
    textEquivalent: t.earningTexts('monthStrip', { count, month }),
  };
}

export function createStackedBar(segments: ChartSegment[]): StackedBarChart {
  const sentences = segments.map(({ label, amount }) => `${label}: ${formatMoney(amount)}.`);
  return { type: 'stackedBar', segments, textEquivalent: sentences.join(' ') };
}
