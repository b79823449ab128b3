import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';

/** Half the line height of the legend, which sits on the border. */
const LEGEND_OFFSET = 10;

interface FieldGroupProps {
  legend: string;
  children: ReactNode;
}

export function FieldGroup({ legend, children }: FieldGroupProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.group, { borderColor: colors.divider }]}>
      <AppText
        variant="titleSmall"
        color="primary"
        role="heading"
        style={[styles.legend, { backgroundColor: colors.background }]}
      >
        {legend}
      </AppText>
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    marginTop: LEGEND_OFFSET,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  legend: { alignSelf: 'flex-start', marginTop: -LEGEND_OFFSET, paddingHorizontal: SPACING.xs },
  fields: { gap: SPACING.md, paddingTop: SPACING.xs },
});
