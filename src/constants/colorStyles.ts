import { StyleSheet, type TextStyle } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

type StylesByColor<Style> = Record<keyof Palette, Style>;

/** One static style per palette color, so that a render creates and compares no color object. */
export interface ColorStyles {
  textColors: StylesByColor<{ color: string }>;
  fills: StylesByColor<{ backgroundColor: string }>;
}

function createStyles<Style extends TextStyle>(
  palette: Palette,
  createStyle: (color: string) => Style,
): StylesByColor<Style> {
  const entries = Object.entries(palette).map(([name, color]) => [name, createStyle(color)]);
  return StyleSheet.create(Object.fromEntries(entries) as StylesByColor<Style>);
}

function createColorStyles(palette: Palette): ColorStyles {
  return {
    textColors: createStyles(palette, (color) => ({ color })),
    fills: createStyles(palette, (backgroundColor) => ({ backgroundColor })),
  };
}

export const LIGHT_COLOR_STYLES = createColorStyles(LIGHT_PALETTE);
export const DARK_COLOR_STYLES = createColorStyles(DARK_PALETTE);
