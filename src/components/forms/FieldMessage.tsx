import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error !== undefined) {
    return (
      <View accessible role="alert" aria-live="polite" style={[styles.message, styles.error]}>
        <AppIcon name="alert-circle" color="error" size={18} />
        <AppText variant="bodySmall" color="error" style={styles.errorText}>
          {error}
        </AppText>
      </View>
    );
  }
  if (hint === undefined) {
    return null;
  }
  return (
    <AppText variant="bodySmall" color="secondaryText" style={styles.message}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.xs },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
