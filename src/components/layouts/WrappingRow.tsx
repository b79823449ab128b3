import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

interface WrappingRowProps {
  /** The width that each child needs at the default text size. */
  minChildWidth: number;
  children: ReactNode;
}

/** Children of equal width side by side. They stack when the screen is narrow or the text large. */
export function WrappingRow({ minChildWidth, children }: WrappingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minChildWidth * Math.max(fontScale, 1);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
