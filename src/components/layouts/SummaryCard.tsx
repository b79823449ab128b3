import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

/** The screen width that each character of the large headline needs, margins included. */
const LARGE_CHARACTER_WIDTH = 23;
const HEADLINE_MAX_FONT_SCALE = 1.2;

interface SummaryCardProps {
  overline: string;
  headline: string;
  /** Text inside uses the `onHeader` color. */
  children?: ReactNode;
}

/** The blue card with the one figure that a screen is about. */
export function SummaryCard({ overline, headline, children }: SummaryCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const headlineScale = Math.min(fontScale, HEADLINE_MAX_FONT_SCALE);
  const fitsLargeHeadline = headline.length * LARGE_CHARACTER_WIDTH * headlineScale <= width;
  return (
    <View style={[styles.card, { backgroundColor: colors.header }]}>
      <View accessible role="heading">
        <AppText variant="labelSmall" color="onHeader" style={styles.overline}>
          {overline}
        </AppText>
        <AppText
          variant={fitsLargeHeadline ? 'displaySmall' : 'headlineMedium'}
          color="onHeader"
          maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALE}
        >
          {headline}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.summary, padding: SPACING.lg + SPACING.xs, gap: SPACING.sm },
  overline: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
