import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppIcon } from '../layouts/AppIcon';

const ACTION_WIDTH = 80;

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row slides back meanwhile. */
  onDelete: () => void;
  /** Presses must be ignored while `isSwiping`: the release that ends a swipe can count as one. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A card that a swipe to the left deletes. Screen readers need another way to `onDelete`. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useAppTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={requestDeletion}
      onSwipeableClose={() => setIsSwiping(false)}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.error }]}>
          <AppIcon name="trash-can-outline" color="onError" />
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
