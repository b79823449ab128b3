import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppIcon } from './AppIcon';

interface IconAvatarProps {
  icon: IconName;
  size?: number;
}

export const IconAvatar = memo(function IconAvatar({
  icon,
  size = 40,
}: IconAvatarProps): ReactElement {
  const { fills } = useColorStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.avatar, circle, fills.primaryContainer]}>
      <AppIcon name={icon} color="onPrimaryContainer" size={Math.round(size * 0.55)} />
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
