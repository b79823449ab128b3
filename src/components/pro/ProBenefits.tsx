import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { ListRow } from '../lists/ListRow';
import { RowList } from '../lists/RowList';

const BENEFITS = [
  { key: 'documentCheck', icon: 'text-box-search-outline' },
  { key: 'report', icon: 'file-pdf-box' },
  { key: 'history', icon: 'history' },
  { key: 'noAds', icon: 'cancel' },
] as const;

export function ProBenefits({ isOwned }: { isOwned: boolean }): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <>
      <RowList>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`benefits.${key}.title`)}
            description={t(`benefits.${key}.description`)}
            trailing={isOwned && <AppIcon name="check-circle" color="success" />}
          />
        ))}
      </RowList>
      <View style={styles.assurance}>
        <AppIcon name="shield-lock-outline" />
        <AppText color="secondaryText" style={styles.assuranceText}>
          {t('assurance')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  assuranceText: { flex: 1 },
});
