import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ContentColumn } from './ContentColumn';

/** The footer of a pushed screen: its buttons, clear of the home indicator. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: SPACING.md + insets.bottom,
        },
      ]}
    >
      <ContentColumn style={styles.column}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: SPACING.md },
  column: { gap: SPACING.sm },
});
