import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppIconButton } from '../layouts/AppIconButton';
import { AppText } from '../layouts/AppText';

const FAILURE_ICONS = { offline: 'wifi-off', error: 'alert-circle-outline' } as const;

interface PriceStatusProps {
  status: 'loading' | 'offline' | 'error';
  onRetry: () => void;
}

/** Says why the Buy button has no price. */
export function PriceStatus({ status, onRetry }: PriceStatusProps): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <View style={styles.row} aria-live="polite">
      {status === 'loading' ? (
        <ActivityIndicator size={18} aria-hidden />
      ) : (
        <AppIcon name={FAILURE_ICONS[status]} size={20} />
      )}
      <AppText color="secondaryText" style={styles.text}>
        {t(`price.${status}`)}
      </AppText>
      {status !== 'loading' && (
        <AppIconButton icon="refresh" color="primary" label={t('price.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
