import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { ActionButton } from '../layouts/ActionButton';
import { AppDialog } from './AppDialog';
import { RadioRow } from './RadioRow';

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
          <RadioRow
            key={label}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onDismiss();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
});
