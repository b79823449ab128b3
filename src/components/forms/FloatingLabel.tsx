import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppText } from '../layouts/AppText';
import { INPUT_MAX_FONT_SCALE } from './AppTextInput';

/** Half the line height of the label, and so the top margin of the outline that it sits on. */
export const LABEL_OFFSET = 9;
export const LABELED_INPUT_HEIGHT = 52;

interface FloatingLabelProps {
  text: string;
  color?: keyof Palette;
  /** The color behind the input. It hides the outline under the label. */
  background?: keyof Palette;
}

/** The label on the outline of an input. Screen readers get it from the input's `aria-label`. */
export const FloatingLabel = memo(function FloatingLabel({
  text,
  color = 'secondaryText',
  background = 'background',
}: FloatingLabelProps): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View aria-hidden style={[styles.label, fills[background]]}>
      <AppText variant="bodySmall" color={color} maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
});
