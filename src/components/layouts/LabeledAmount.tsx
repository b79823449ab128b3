import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

const MIN_LABEL_WIDTH = 110;

interface LabeledAmountProps {
  label: ReactNode;
  /** An `AppText`. */
  amount: ReactNode;
}

/** A label with its amount at the right. An amount that does not fit moves under the label. */
export function LabeledAmount({ label, amount }: LabeledAmountProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{label}</View>
      {amount}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
