import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { useInputFocus } from '../../hooks/useInputFocus';
import { AppText } from '../layouts/AppText';
import { INPUT_MAX_FONT_SCALE } from './AppTextInput';
import { FloatingLabel, LABEL_OFFSET, LABELED_INPUT_HEIGHT } from './FloatingLabel';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';

interface LabeledInputProps extends Omit<OutlinedInputProps, 'style'> {
  label: string;
}

/** An input whose label moves to the outline once it has focus or text. */
export function LabeledInput({
  label,
  background,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const [isFocused, focusHandlers] = useInputFocus({ onFocus, onBlur });
  const validColor = isFocused ? 'primary' : 'secondaryText';
  const labelColor = inputProps.error ? 'error' : validColor;
  return (
    <View style={styles.field}>
      <OutlinedInput
        {...inputProps}
        aria-label={label}
        placeholder={isFocused ? placeholder : undefined}
        {...focusHandlers}
        background={background}
        style={styles.input}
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
