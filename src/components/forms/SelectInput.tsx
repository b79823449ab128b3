import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { ChoiceDialog, type Choice } from '../modals/ChoiceDialog';

/** The measures of Paper's outlined input. */
const INPUT_HEIGHT = 56;
const LABEL_OFFSET = 9;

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
      <View aria-hidden style={[styles.label, { backgroundColor: colors.background }]}>
        <AppText variant="bodySmall" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
      {isOpen && <ChoiceDialog title={label} onDismiss={() => setIsOpen(false)} {...dialogProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { marginTop: LABEL_OFFSET, borderWidth: 1, borderRadius: RADIUS.tag },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  label: {
    position: 'absolute',
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
});
