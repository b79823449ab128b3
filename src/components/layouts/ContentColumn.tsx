import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';

/** The screen margin on a phone, and a centered column on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
  },
});
