import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type KeyboardTypeOptions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FormValues, TextFieldName } from '../../forms/formValues';
import { useFieldError } from '../../hooks/useFieldError';
import { useInputFocus } from '../../hooks/useInputFocus';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { HelpDialog } from '../modals/HelpDialog';
import { FieldMessage } from './FieldMessage';
import { LabeledInput } from './LabeledInput';
import type { InputAction } from './OutlinedInput';

export interface FieldProps<Name extends TextFieldName> {
  name: Name;
  hint?: string;
  /** Where to find the value. A help icon opens it. */
  help?: string;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
}

interface TextFieldProps extends FieldProps<TextFieldName> {
  keyboardType?: KeyboardTypeOptions;
  placeholder?: string;
  /** Replaces the help icon. */
  action?: InputAction;
  /** Rewrites the text after each change. */
  maskText?: (text: string) => string;
  /** Rewrites the text when the field loses focus. */
  normalizeText?: (text: string) => string;
}

/** A text input of the enclosing form. Its error first appears when the user leaves it. */
export function TextField({
  name,
  hint,
  help,
  isLast = false,
  keyboardType = 'number-pad',
  placeholder,
  action,
  maskText,
  normalizeText,
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('forms');
  const { field, fieldState } = useController<FormValues, TextFieldName>({ name });
  const [isFocused, focusHandlers] = useInputFocus({
    onBlur() {
      if (normalizeText) field.onChange(normalizeText(field.value));
      field.onBlur();
    },
  });
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const currentError = useFieldError(name);
  const isErrorVisible = fieldState.isTouched || (!isFocused && field.value !== '');
  const error = isErrorVisible ? currentError : undefined;
  useVoiceOverAnnouncement(error);
  const label = t(`labels.${name}`);
  const helpAction = useMemo<InputAction>(
    () => ({
      icon: 'help-circle-outline',
      label: t('helpFor', { label }),
      onPress: () => setIsHelpOpen(true),
    }),
    [t, label],
  );

  return (
    <View>
      <LabeledInput
        label={label}
        value={field.value}
        placeholder={placeholder}
        error={error !== undefined}
        accessibilityHint={error ?? hint}
        keyboardType={keyboardType}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior="submit"
        action={action ?? (help === undefined ? undefined : helpAction)}
        onChangeText={(text) => field.onChange(maskText ? maskText(text) : text)}
        {...focusHandlers}
        onSubmitEditing={() =>
          isLast ? Keyboard.dismiss() : KeyboardController.setFocusTo('next')
        }
      />
      <FieldMessage error={error} hint={hint} />
      {isHelpOpen && help !== undefined && (
        <HelpDialog title={label} text={help} onDismiss={() => setIsHelpOpen(false)} />
      )}
    </View>
  );
}
