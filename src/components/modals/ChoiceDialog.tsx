import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { ActionButton } from '../layouts/ActionButton';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { AppDialog } from './AppDialog';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceDialogProps<Value> {
  title: string;
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A list of radio buttons that closes on a choice. */
export function ChoiceDialog<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onDismiss,
}: ChoiceDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<ActionButton mode="text" label={t('cancel')} onPress={onDismiss} />}
    >
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {choices.map(({ value, label, description }) => (
          <TouchableRipple
            key={label}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => {
              onDismiss();
              onSelect(value);
            }}
          >
            <View style={styles.row}>
              {value === selectedValue ? (
                <AppIcon name="radiobox-marked" color="primary" />
              ) : (
                <AppIcon name="radiobox-blank" />
              )}
              <View style={styles.texts}>
                <AppText variant="labelLarge">{label}</AppText>
                {description !== undefined && (
                  <AppText variant="bodySmall" color="secondaryText">
                    {description}
                  </AppText>
                )}
              </View>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
