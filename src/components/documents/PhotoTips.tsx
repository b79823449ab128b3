import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { PageIllustration } from './PageIllustration';

const TIPS = ['page', 'light', 'angle'] as const;
const MIN_TIPS_WIDTH = 150;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { fontScale } = useWindowDimensions();
  return (
    <FlatCard isPadded style={styles.card}>
      <PageIllustration height={104} />
      <View style={[styles.tips, { flexBasis: MIN_TIPS_WIDTH * fontScale }]}>
        <AppText variant="titleSmall" role="heading">
          {t('tips.title')}
        </AppText>
        {TIPS.map((tip) => (
          <View key={tip} style={styles.tip}>
            <AppIcon name="check" color="success" size={18} />
            <AppText variant="bodySmall" color="secondaryText" style={styles.tipText}>
              {t(`tips.${tip}`)}
            </AppText>
          </View>
        ))}
      </View>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  tips: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  tip: { flexDirection: 'row', gap: SPACING.xs },
  tipText: { flex: 1 },
});
