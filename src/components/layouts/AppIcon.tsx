import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../../constants/icons';
import type { Palette } from '../../constants/palette';
import { useAppTheme } from '../../hooks/useAppTheme';

interface AppIconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** A decorative icon: screen readers skip it. */
export function AppIcon({ name, color = 'secondaryText', size = 24 }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
