import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsDrawerPermanent } from '../../hooks/useIsDrawerPermanent';
import { AppIconButton } from '../layouts/AppIconButton';
import { AppText } from '../layouts/AppText';

const TITLE_MAX_FONT_SCALE = 1.3;

interface AppBarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface AppBarProps {
  title?: string;
  /** `menu` on a tab; `back` or `close` on a pushed screen. */
  leading?: 'back' | 'close' | 'menu';
  actions?: AppBarAction[];
}

export function AppBar({ title, leading = 'back', actions = [] }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const hasLeadingButton = !(useIsDrawerPermanent() && leading === 'menu');
  const leadingActions: Record<typeof leading, AppBarAction> = {
    back: { icon: 'arrow-left', label: t('back'), onPress: () => navigation.goBack() },
    close: { icon: 'close', label: t('close'), onPress: () => navigation.goBack() },
    menu: {
      icon: 'menu',
      label: t('openMenu'),
      onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
    },
  };

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {hasLeadingButton && <AppIconButton {...leadingActions[leading]} color="onHeader" />}
        <View style={[styles.title, !hasLeadingButton && styles.titleAtEdge]}>
          {title !== undefined && (
            <AppText
              variant="titleLarge"
              color="onHeader"
              role="heading"
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
        </View>
        {actions.map((action) => (
          <AppIconButton key={action.label} {...action} color="onHeader" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
  titleAtEdge: { paddingLeft: SPACING.lg },
});
