import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { ChoiceDialog, type Choice } from '../modals/ChoiceDialog';
import { FloatingLabel, LABEL_OFFSET, LABELED_INPUT_HEIGHT } from './FloatingLabel';

interface SelectInputProps<Value> {
  label: string;
  /** The text of the current value. */
  text: string;
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Looks like an outlined input and opens a list. Its text wraps, which an input's would not. */
export function SelectInput<Value>({
  label,
  text,
  ...dialogProps
}: SelectInputProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={openDialog}
        style={[styles.outline, { borderColor: colors.outline }]}
      >
        <View style={styles.content}>
          <AppText variant="bodyLarge" style={styles.text}>
            {text}
          </AppText>
          <AppIcon name="menu-down" />
        </View>
      </TouchableRipple>
      <FloatingLabel text={label} />
      {isOpen && <ChoiceDialog title={label} onDismiss={() => setIsOpen(false)} {...dialogProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    marginTop: LABEL_OFFSET,
    minHeight: LABELED_INPUT_HEIGHT,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.tag,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
