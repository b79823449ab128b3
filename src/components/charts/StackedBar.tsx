import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChartColor } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import type { DecimalString } from '../../engine';
import { formatMoney, type ChartSegment } from '../../explanation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';
import { LabeledAmount } from '../layouts/LabeledAmount';

const BAR_HEIGHT = 12;
const DOT_SIZE = 10;

interface StackedBarProps {
  segments: ChartSegment[];
  /** What screen readers say instead of the bar and its legend. */
  textEquivalent: string;
  /** The amount that fills the whole width. Defaults to the sum of the segments. */
  fullAmount?: DecimalString;
}

/** A bar split in proportion to its amounts, above a legend with the figures. */
export function StackedBar({
  segments,
  textEquivalent,
  fullAmount,
}: StackedBarProps): ReactElement {
  const { colors } = useAppTheme();
  // Floating point is enough for a width.
  const weights = segments.map(({ amount }) => Number(amount));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const remainder = Math.max(Number(fullAmount ?? total) - total, 0);
  return (
    <View accessible role="img" aria-label={textEquivalent} style={styles.chart}>
      <View style={[styles.bar, total === 0 && { backgroundColor: colors.divider }]}>
        {weights.map(
          (weight, index) =>
            weight > 0 && (
              <View
                key={index}
                style={[styles.segment, { flex: weight, backgroundColor: getChartColor(index) }]}
              />
            ),
        )}
        {remainder > 0 && <View style={{ flex: remainder, backgroundColor: colors.divider }} />}
      </View>
      {segments.map(({ label, amount }, index) => (
        <View key={label} style={styles.legendRow}>
          <View style={[styles.dot, { backgroundColor: getChartColor(index) }]} />
          <LabeledAmount
            label={<AppText>{label}</AppText>}
            amount={<AppText variant="titleSmall">{formatMoney(amount)}</AppText>}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  bar: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    gap: 2,
    marginBottom: SPACING.xs,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  segment: { minWidth: SPACING.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
