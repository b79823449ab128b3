import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from './AppIcon';

interface IconAvatarProps {
  icon: IconName;
  size?: number;
}

export function IconAvatar({ icon, size = 40 }: IconAvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.avatar, circle, { backgroundColor: colors.primaryContainer }]}>
      <AppIcon name={icon} color="onPrimaryContainer" size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
