import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { TYPE_SCALE } from '../../constants/typography';
import { bindSymbols } from '../../explanation';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppText } from './AppText';

const PADDING = SPACING.lg + SPACING.xs;
/** The margins of the screen and the padding of the card. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + PADDING);
/** The average width of a character of an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;
const HEADLINE_MAX_FONT_SCALE = 1.4;

/** The largest font size at which `text` takes one line of the card. */
function getFittingFontSize(text: string, windowWidth: number): number {
  return (windowWidth - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH_RATIO);
}

interface SummaryCardProps {
  overline: string;
  headline: string;
  /** Text inside uses the `onHeader` color. */
  children?: ReactNode;
}

/** The blue card with the one figure that a screen is about. */
export function SummaryCard({ overline, headline, children }: SummaryCardProps): ReactElement {
  const { fills } = useColorStyles();
  const { width } = useWindowDimensions();
  const fitsOneLine = getFittingFontSize(headline, width) >= TYPE_SCALE.displaySmall.fontSize;
  const variant = fitsOneLine ? 'displaySmall' : 'headlineMedium';
  // Large text stops growing before it would break an amount between lines.
  const wordScales = bindSymbols(headline)
    .split(' ')
    .map((word) => getFittingFontSize(word, width) / TYPE_SCALE[variant].fontSize);
  const maxFontScale = Math.max(1, Math.min(HEADLINE_MAX_FONT_SCALE, ...wordScales));
  return (
    <View style={[styles.card, fills.header]}>
      <View accessible role="heading">
        <AppText variant="labelSmall" color="onHeader" style={styles.overline}>
          {overline}
        </AppText>
        <AppText variant={variant} color="onHeader" maxFontSizeMultiplier={maxFontScale}>
          {headline}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.summary, padding: PADDING, gap: SPACING.sm },
  overline: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
