import { configureFonts, type MD3Theme } from 'react-native-paper';

export const FONT_FAMILY = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

type TextVariantStyle = MD3Theme['fonts']['bodyMedium'];

/** Each weight is its own family, so `fontWeight` stays 400: Android would fall back to Roboto. */
function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextVariantStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

const { regular, semiBold, bold } = FONT_FAMILY;

export const TYPE_SCALE = {
  ...configureFonts({ config: { fontFamily: regular, fontWeight: '400', letterSpacing: 0 } }),
  displaySmall: createTextStyle(bold, 34, 44),
  headlineMedium: createTextStyle(bold, 26, 34),
  headlineSmall: createTextStyle(bold, 22, 30),
  titleLarge: createTextStyle(bold, 20, 28),
  titleMedium: createTextStyle(bold, 16, 22),
  titleSmall: createTextStyle(bold, 14, 20),
  labelLarge: createTextStyle(semiBold, 15, 21),
  labelMedium: createTextStyle(bold, 13, 18),
  labelSmall: createTextStyle(bold, 12, 16),
  bodyLarge: createTextStyle(regular, 16, 22),
  bodyMedium: createTextStyle(regular, 14, 20),
  bodySmall: createTextStyle(regular, 13, 18),
};
