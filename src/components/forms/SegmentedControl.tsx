import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';
import type { Choice } from '../modals/ChoiceDialog';
import { FieldMessage } from './FieldMessage';

interface SegmentedControlProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Defaults to the description of the selected choice. */
  hint?: string;
}

/** A few choices in one pill. Unlike Paper's `SegmentedButtons`, they wrap and never truncate. */
export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  hint,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const selectedChoice = choices.find(({ value }) => value === selectedValue);
  return (
    <View>
      <AppText variant="bodySmall" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.pill, { backgroundColor: colors.outline, borderColor: colors.outline }]}
      >
        {choices.map((choice) => {
          const isSelected = choice === selectedChoice;
          const backgroundColor = isSelected ? colors.primaryContainer : colors.background;
          return (
            <View key={choice.label} style={[styles.cell, { backgroundColor }]}>
              <TouchableRipple
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(choice.value)}
                style={styles.segment}
              >
                <AppText
                  variant={isSelected ? 'titleSmall' : 'bodyMedium'}
                  color={isSelected ? 'onPrimaryContainer' : 'text'}
                >
                  {choice.label}
                </AppText>
              </TouchableRipple>
            </View>
          );
        })}
      </View>
      <FieldMessage hint={hint ?? selectedChoice?.description} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
  // The gaps show the pill's color as dividers, between columns and between wrapped rows.
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
