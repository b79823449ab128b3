import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '../../constants/icons';
import type { Palette } from '../../constants/palette';
import { useColorStyles } from '../../hooks/useColorStyles';

interface AppIconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/**
 * A decorative icon: screen readers skip it. `useStartup` has loaded the icon font, so one `Text`
 * replaces the library's three components, which check for the font on every mount.
 */
export const AppIcon = memo(function AppIcon({
  name,
  color = 'secondaryText',
  size = 24,
}: AppIconProps): ReactElement {
  const { textColors } = useColorStyles();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, textColors[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() },
});
