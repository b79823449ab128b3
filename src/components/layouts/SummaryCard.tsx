import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

/** Below this width, seven-digit amounts fit on one line only in the smaller headline. */
const LARGE_HEADLINE_MIN_WIDTH = 360;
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
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.card, { backgroundColor: colors.header }]}>
      <View accessible role="heading">
        <AppText variant="labelSmall" color="onHeader" style={styles.overline}>
          {overline}
        </AppText>
        <AppText
          variant={width < LARGE_HEADLINE_MIN_WIDTH ? 'headlineMedium' : 'displaySmall'}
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
