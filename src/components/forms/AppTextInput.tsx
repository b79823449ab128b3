import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPE_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useColorStyles } from '../../hooks/useColorStyles';

/** The text and the label of an input have one line each, which must fit a 320 dp screen. */
export const INPUT_MAX_FONT_SCALE = 1.3;

/** One line of text, with no frame. Keyboards neither correct nor autofill what is typed in it. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useAppTheme();
  const { textColors } = useColorStyles();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}
      underlineColorAndroid="transparent"
      cursorColor={colors.primary}
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, textColors.text, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: 0,
    // No line height: it moves the text of a one-line input off center on iOS.
    fontFamily: TYPE_SCALE.bodyLarge.fontFamily,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    // The component around the input draws its frame.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
