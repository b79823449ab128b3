import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import type { MonthStripChart } from '../../explanation';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppText } from '../layouts/AppText';

/** One cell per month. The months that count are filled. */
export function MonthStrip({ months, textEquivalent }: MonthStripChart): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View accessible role="img" aria-label={textEquivalent} style={styles.strip}>
      {months.map(({ initial, isCounted }, index) => (
        <View key={index} style={[styles.cell, isCounted ? fills.primary : fills.background]}>
          <AppText
            variant="labelSmall"
            color={isCounted ? 'onPrimary' : 'secondaryText'}
            maxFontSizeMultiplier={1.3}
          >
            {initial}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    maxWidth: 44,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: 6,
  },
});
