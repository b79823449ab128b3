import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { PageIllustration } from './PageIllustration';

const BAR_HEIGHT = 8;

export function ReadingProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('documentCheck');
  return (
    <FlatCard style={styles.card}>
      <PageIllustration height={168} readFraction={fraction} />
      <AppText variant="headlineMedium" color="primary" aria-hidden>
        {`${Math.round(fraction * 100)}%`}
      </AppText>
      <View style={styles.track}>
        <ProgressBar
          progress={fraction}
          accessibilityLabel={t('reading.title')}
          style={styles.bar}
        />
      </View>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  track: { alignSelf: 'stretch', height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
