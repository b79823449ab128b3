import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useIsPro } from '../../hooks/useIsPro';
import { ActionButton } from '../layouts/ActionButton';

export function ProDrawerButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('pro');
  const isPro = useIsPro();
  return (
    <ActionButton
      mode="onHeader"
      icon={isPro ? 'check-decagram' : 'star-four-points'}
      label={isPro ? t('active') : t('discover')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 0, margin: SPACING.lg, marginTop: SPACING.sm },
});
