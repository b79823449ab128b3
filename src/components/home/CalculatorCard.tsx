import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CALCULATOR_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import type { CalculatorType } from '../../engine';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { IconAvatar } from '../layouts/IconAvatar';

export function CalculatorCard({ type }: { type: CalculatorType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <FlatCard style={styles.fill}>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate('Calculator', { type })}
        style={styles.fill}
      >
        <View style={styles.content}>
          <IconAvatar icon={CALCULATOR_ICONS[type]} />
          <View>
            <AppText variant="titleMedium">{t(`calculators.${type}.title`)}</AppText>
            <AppText variant="bodySmall" color="secondaryText">
              {t(`calculators.${type}.description`)}
            </AppText>
          </View>
        </View>
      </TouchableRipple>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { minHeight: 120, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.sm },
});
