import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIconButton } from '../layouts/AppIconButton';
import { AppText } from '../layouts/AppText';

const SNAP_POINTS = ['80%'];
const TITLE_MAX_FONT_SCALE = 1.3;

interface AppBottomSheetProps {
  title: string;
  children: ReactNode;
  onDismiss: () => void;
}

// The library labels these three parts in English. Screen readers use the close button instead.

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} pointerEvents={pointerEvents} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

/**
 * A scrolling sheet, open while it is mounted. The native `Modal` gives it Android's back button and
 * keeps screen readers inside it.
 */
export function AppBottomSheet({ title, children, onDismiss }: AppBottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, width - MAX_CONTENT_WIDTH) / 2;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <GestureHandlerRootView onAccessibilityEscape={onDismiss}>
        <BottomSheet
          // An accessible sheet would hide its rows from VoiceOver.
          accessible={false}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          accessibilityLabel={title}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADIUS.pill }}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
          containerStyle={{ marginHorizontal }}
          onClose={onDismiss}
        >
          <View style={styles.header}>
            <AppText
              variant="titleLarge"
              role="heading"
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppIconButton icon="close" label={t('close')} onPress={onDismiss} />
          </View>
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: SPACING.lg + insets.bottom }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
