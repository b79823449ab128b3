import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/layouts/AppText';
import { useAppTheme } from '../src/hooks/useAppTheme';

/** The `AdSlot` of development: a fixed box with the height of a standard banner. */
export function AdPlaceholder(): ReactElement {
  const { t } = useTranslation('pro');
  const { colors } = useAppTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.divider }]}>
      <AppText variant="bodySmall" color="secondaryText">
        {t('banner.label')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: 50, alignItems: 'center', justifyContent: 'center' },
});
