import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import type { CalculatorType } from '../../engine';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';

/** The longest word of a label still fits the drawer of a 320 dp screen. */
const MAX_FONT_SCALE = 1.5;

interface DrawerRowProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  route: string;
  /** The parameter of the `Calculator` route. */
  type?: CalculatorType;
  onOpen: (route: string, params?: object) => void;
}

export const DrawerRow = memo(function DrawerRow({
  icon,
  label,
  isActive,
  route,
  type,
  onOpen,
}: DrawerRowProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isActive ? 'onPrimaryContainer' : 'onHeader';
  return (
    <TouchableRipple
      borderless
      role="menuitem"
      aria-selected={isActive}
      rippleColor={colors.headerDivider}
      onPress={() => onOpen(route, type && { type })}
      style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.row}>
        <AppIcon name={icon} color={color} size={22} />
        <AppText
          variant="labelLarge"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
});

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
