import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';

interface AppDialogProps {
  title: string;
  children: ReactNode;
  /** `ActionButton`s in text mode. */
  actions: ReactNode;
  onDismiss: () => void;
}

/**
 * A Material dialog, open while it is mounted. It uses the native `Modal` because Paper's `Dialog`
 * leaves the screen behind it reachable by TalkBack, and does not avoid the keyboard.
 */
export function AppDialog({ title, children, actions, onDismiss }: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors, animation } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation.scale === 0 ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        aria-label={t('close')}
        focusable={false}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            <AppText variant="titleLarge" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    marginVertical: SPACING.lg,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  body: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
