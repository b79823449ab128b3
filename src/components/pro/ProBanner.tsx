import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { ContentColumn } from '../layouts/ContentColumn';

/** Keeps the fixed banner from filling a small screen at the largest text size. */
const MAX_FONT_SCALE = 1.3;

/** The `AdSlot` of the release: our own banner for Pro, with no ad vendor. */
export function ProBanner(): ReactElement {
  const { t } = useTranslation('pro');
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('Pro')}
      style={{ backgroundColor: colors.header }}
    >
      <ContentColumn style={styles.row}>
        <AppIcon name="star-four-points" color="onHeader" />
        <View style={styles.texts}>
          <AppText variant="titleSmall" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('banner.title')}
          </AppText>
          <AppText variant="bodySmall" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('banner.label')} · {t('banner.text')}
          </AppText>
        </View>
        <AppIcon name="chevron-right" color="onHeader" />
      </ContentColumn>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
