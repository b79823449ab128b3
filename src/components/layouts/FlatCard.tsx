import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';

interface FlatCardProps extends ViewProps {
  /** Omit it for rows that bring their own padding. */
  isPadded?: boolean;
}

export function FlatCard({ isPadded = false, style, ...viewProps }: FlatCardProps): ReactElement {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.surface };
  return <View style={[styles.card, fill, isPadded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
