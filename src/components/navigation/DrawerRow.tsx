import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';

interface DrawerRowProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function DrawerRow({ icon, label, isActive, onPress }: DrawerRowProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isActive ? 'onPrimaryContainer' : 'onHeader';
  return (
    <TouchableRipple
      borderless
      role="menuitem"
      aria-selected={isActive}
      rippleColor={colors.headerDivider}
      onPress={onPress}
      style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.row}>
        <AppIcon name={icon} color={color} size={22} />
        <AppText variant="labelLarge" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
