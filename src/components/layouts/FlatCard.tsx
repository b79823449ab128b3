import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';

interface FlatCardProps extends ViewProps {
  /** Omit it for rows that bring their own padding. */
  isPadded?: boolean;
}

export function FlatCard({ isPadded = false, style, ...viewProps }: FlatCardProps): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View style={[styles.card, fills.surface, isPadded && styles.padded, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
