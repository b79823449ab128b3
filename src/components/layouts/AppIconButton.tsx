import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import type { Palette } from '../../constants/palette';
import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { AppIcon } from './AppIcon';

interface AppIconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: keyof Palette;
  size?: number;
  isDisabled?: boolean;
}

/** An icon with a full-size touch target. */
export const AppIconButton = memo(function AppIconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isDisabled = false,
}: AppIconButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon name={icon} color={isDisabled ? 'divider' : color} size={size} />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
