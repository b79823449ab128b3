import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { AppText } from '../layouts/AppText';
import { FieldMessage } from './FieldMessage';

const MIN_LABEL_WIDTH = 110;

interface FieldRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** The control. It moves under the label when the text is large. */
  children: ReactNode;
}

export function FieldRow({ label, hint, error, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <View style={styles.row}>
        <AppText
          variant="bodyLarge"
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          {label}
        </AppText>
        {children}
      </View>
      <View style={styles.message}>
        <FieldMessage error={error} hint={hint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  message: { marginTop: -SPACING.sm },
});
