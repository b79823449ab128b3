import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <TouchableRipple role="radio" aria-checked={isSelected} onPress={onPress}>
      <View style={styles.row}>
        {isSelected ? (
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
  );
}

const styles = StyleSheet.create({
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
