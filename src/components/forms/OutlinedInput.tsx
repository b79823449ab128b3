import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/spacing';

/** The text and the label of an input have one line each, which must fit a 320 dp screen. */
export const INPUT_MAX_FONT_SCALE = 1.3;

export interface InputAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface OutlinedInputProps extends Omit<TextInputProps, 'label' | 'right'> {
  /** An icon button at the end of the input. */
  action?: InputAction;
}

/** Paper's outlined input, unlabeled. Keyboards neither correct nor autofill what is typed in it. */
export function OutlinedInput({ action, ...inputProps }: OutlinedInputProps): ReactElement {
  const { t } = useTranslation('forms');
  const returnKeyLabel = t(
    inputProps.returnKeyType === 'next' ? 'returnKey.next' : 'returnKey.done',
  );
  return (
    <TextInput
      mode="outlined"
      autoComplete="off"
      autoCorrect={false}
      // The iOS number pad has no return key, and the button that replaces it defaults to English.
      inputAccessoryViewButtonLabel={returnKeyLabel}
      maxFontSizeMultiplier={INPUT_MAX_FONT_SCALE}
      outlineStyle={styles.outline}
      right={
        action && (
          <TextInput.Icon
            icon={action.icon}
            accessibilityLabel={action.label}
            forceTextInputFocus={false}
            onPress={action.onPress}
            style={styles.action}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.tag },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
});
