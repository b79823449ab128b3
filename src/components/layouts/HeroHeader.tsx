import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';
import { ContentColumn } from './ContentColumn';

/** How far the content below a `HeroHeader` reaches into it. */
export const HERO_OVERLAP = 32;

/** The rounded blue header that continues the app bar. Its text uses the `onHeader` color. */
export function HeroHeader({ children }: { children: ReactNode }): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View style={[styles.header, fills.header]}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    paddingBottom: HERO_OVERLAP + SPACING.xl,
  },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});
