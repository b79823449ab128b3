import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="titleSmall" color="secondaryText" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
