import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { useHasRoomForAvatar } from '../../hooks/useHasRoomForAvatar';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { IconAvatar } from '../layouts/IconAvatar';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?: () => void;
}

/** A row of a `RowList`: avatar, title and description, all of which wrap. */
export function ListRow({
  title,
  description,
  icon,
  trailing,
  role = 'button',
  onPress,
}: ListRowProps): ReactElement {
  const hasRoomForAvatar = useHasRoomForAvatar();
  const content = (
    <View style={styles.row} accessible={!onPress}>
      {icon && hasRoomForAvatar && <IconAvatar icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="titleMedium">{title}</AppText>
        {description !== undefined && <AppText color="secondaryText">{description}</AppText>}
      </View>
      {trailing ?? (onPress && <AppIcon name="chevron-right" />)}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role={role} onPress={onPress}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
