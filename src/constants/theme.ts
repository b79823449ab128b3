import type { Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILY, TYPE_SCALE } from './typography';

export type AppTheme = MD3Theme & { colors: MD3Theme['colors'] & Palette };

/** Replaces every color of `baseTheme` that has Material's purple tint. */
function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { surface } = palette;
  return {
    ...baseTheme,
    fonts: TYPE_SCALE,
    colors: {
      ...baseTheme.colors,
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.onPrimaryContainer,
      onErrorContainer: palette.error,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY.regular, fontWeight: '400' },
      medium: { fontFamily: FONT_FAMILY.semiBold, fontWeight: '400' },
      bold: { fontFamily: FONT_FAMILY.bold, fontWeight: '400' },
      heavy: { fontFamily: FONT_FAMILY.bold, fontWeight: '400' },
    },
  };
}
