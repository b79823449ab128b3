import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { ActionButton } from './ActionButton';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed navigator with a way back to Home. The stores live above it and survive. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <StateMessage
        icon="alert-circle-outline"
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <ActionButton icon="home" label={t('crash.restart')} onPress={onRestart} />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
