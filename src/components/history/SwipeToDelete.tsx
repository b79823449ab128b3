import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppIcon } from '../layouts/AppIcon';

const ACTION_WIDTH = 80;
/** A drag becomes a swipe after this distance to the left, and a scroll after it vertically. */
const ACTIVATION_DISTANCE = 10;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.05;

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row slides back meanwhile. */
  onDelete: () => void;
  /** Presses must be ignored while `isSwiping`: the release that ends a swipe can count as one. */
  children: (isSwiping: boolean) => ReactNode;
}

/**
 * A card that a swipe to the left deletes. Screen readers need another way to `onDelete`.
 * `ReanimatedSwipeable` would mount two gestures and six animated views for every card.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { fills } = useColorStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, -ACTION_WIDTH, 0)))
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const distance = -(translationX + velocityX * FLICK_DURATION_S);
          if (isReleased && distance > ACTION_WIDTH / 2) scheduleOnRN(onDelete);
          offset.set(
            withTiming(0, undefined, (isFinished) => {
              if (isFinished) scheduleOnRN(setIsSwiping, false);
            }),
          );
        }),
    [offset, onDelete],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={[styles.container, fills.surface]}>
        {isSwiping && (
          <View style={[styles.action, fills.error]}>
            <AppIcon name="trash-can-outline" color="onError" />
          </View>
        )}
        <Animated.View style={[fills.surface, offsetStyle]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card, overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
