import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import type { IconName } from '../../constants/icons';
import type { Palette } from '../../constants/palette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { useInputFocus } from '../../hooks/useInputFocus';
import { AppIconButton } from '../layouts/AppIconButton';
import { AppTextInput } from './AppTextInput';

export interface InputAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface OutlinedInputProps extends Omit<TextInputProps, 'style'> {
  error?: boolean;
  /** An icon button at the end of the input. */
  action?: InputAction;
  background?: keyof Palette;
  /** The size of the outline. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<TextStyle>;
}

/**
 * Material's outlined input, unlabeled. Paper's `TextInput` is several times the components, and
 * renders again after it measures itself.
 */
export function OutlinedInput({
  error = false,
  action,
  background = 'background',
  style,
  contentStyle,
  onFocus,
  onBlur,
  ...inputProps
}: OutlinedInputProps): ReactElement {
  const { t } = useTranslation('forms');
  const { colors } = useAppTheme();
  const { fills } = useColorStyles();
  const [isFocused, focusHandlers] = useInputFocus({ onFocus, onBlur });
  const validColor = isFocused ? colors.primary : colors.outline;
  const border = { borderColor: error ? colors.error : validColor };
  const returnKeyLabel = t(
    inputProps.returnKeyType === 'next' ? 'returnKey.next' : 'returnKey.done',
  );
  return (
    <View style={[styles.row, style]}>
      <View
        style={[styles.outline, fills[background], border, (isFocused || error) && styles.active]}
      />
      <AppTextInput
        // The iOS number pad has no return key, and the button that replaces it defaults to English.
        inputAccessoryViewButtonLabel={returnKeyLabel}
        {...focusHandlers}
        style={[styles.input, action && styles.besideAction, contentStyle]}
        {...inputProps}
      />
      {action && <AppIconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: RADIUS.tag },
  active: { borderWidth: 2 },
  // Out of flow, so that a keystroke does not lay out the form around the input.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  besideAction: { paddingRight: MIN_TOUCH_SIZE },
});
