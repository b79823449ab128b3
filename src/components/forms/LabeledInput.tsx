import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../constants/palette';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';
import { FloatingLabel, LABEL_OFFSET, LABELED_INPUT_HEIGHT } from './FloatingLabel';
import { INPUT_MAX_FONT_SCALE, OutlinedInput, type OutlinedInputProps } from './OutlinedInput';

interface LabeledInputProps extends Omit<OutlinedInputProps, 'style'> {
  label: string;
  /** The color behind the input. */
  background?: keyof Palette;
}

/**
 * An input whose label moves to the outline once it has focus or text. Paper's own label is clipped
 * 6 dp above the outline, which removes the accent of a capital, as in "Último dia".
 */
export function LabeledInput({
  label,
  background = 'background',
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? 'primary' : 'secondaryText';
  const labelColor = inputProps.error ? 'error' : validColor;
  return (
    <View style={styles.field}>
      <OutlinedInput
        {...inputProps}
        aria-label={label}
        placeholder={isFocused ? placeholder : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { backgroundColor: colors[background] }]}
      />
      {isFocused || inputProps.value ? (
        <FloatingLabel text={label} color={labelColor} background={background} />
      ) : (
        <View aria-hidden style={[styles.inlineLabel, inputProps.action && styles.besideAction]}>
          <AppText
            variant="bodyLarge"
            color={labelColor}
            maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: LABEL_OFFSET },
  input: { height: LABELED_INPUT_HEIGHT },
  inlineLabel: {
    position: 'absolute',
    top: LABEL_OFFSET,
    bottom: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  besideAction: { right: MIN_TOUCH_SIZE },
});
