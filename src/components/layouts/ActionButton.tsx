import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import type { Palette } from '../../constants/palette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Keeps a fixed footer from filling a small screen at the largest text size. */
const MAX_FONT_SCALE = 1.5;

interface ButtonColors {
  label: keyof Palette;
  fill?: keyof Palette;
  border?: keyof Palette;
}

const MODE_COLORS = {
  contained: { label: 'onPrimary', fill: 'primary' },
  outlined: { label: 'primary', border: 'outline' },
  text: { label: 'primary' },
  onHeader: { label: 'header', fill: 'onHeader' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { label: 'secondaryText', fill: 'divider' };

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  mode?: keyof typeof MODE_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Material button whose label wraps. Paper's `Button` truncates its label at large text sizes. */
export function ActionButton({
  label,
  onPress,
  mode = 'contained',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { fills } = useColorStyles();
  const buttonColors: ButtonColors = isDisabled ? DISABLED_COLORS : MODE_COLORS[mode];
  const { label: labelColor, fill, border } = buttonColors;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        fill && fills[fill],
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={18} color={colors[labelColor]} />}
        {!isLoading && icon && <AppIcon name={icon} color={labelColor} size={20} />}
        <AppText
          variant="titleMedium"
          color={labelColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
