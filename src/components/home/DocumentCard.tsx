import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useProGate } from '../../hooks/useProGate';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';

/** Starts a check from the document, before any calculation. */
export function DocumentCard(): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const runIfPro = useProGate();
  return (
    <FlatCard style={{ backgroundColor: colors.primaryContainer }}>
      <TouchableRipple
        role="button"
        onPress={() => runIfPro(() => navigation.navigate('DocumentSource', {}))}
      >
        <View style={styles.row}>
          <AppIcon name="text-box-search-outline" color="onPrimaryContainer" size={28} />
          <View style={styles.texts}>
            <AppText variant="titleSmall" color="onPrimaryContainer">
              {t('homeCard.title')}
            </AppText>
            <AppText variant="bodySmall" color="onPrimaryContainer">
              {t('homeCard.description')}
            </AppText>
          </View>
          <AppIcon name="chevron-right" color="onPrimaryContainer" />
        </View>
      </TouchableRipple>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
