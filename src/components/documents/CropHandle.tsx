import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { CropArea, CropCorner, Size } from '../../services/documentFiles/photoGeometry';

/** How far one screen reader gesture moves the corner, as a fraction of the photo. */
const ACCESSIBLE_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DOT_SIZE = 22;

interface CropHandleProps {
  corner: CropCorner;
  crop: CropArea;
  /** The displayed size of the photo. Its top left corner is half a handle inside the parent. */
  photoSize: Size;
  /** Receives fractions of the photo. */
  onMove: (deltaX: number, deltaY: number) => void;
}

export function CropHandle({ corner, crop, photoSize, onMove }: CropHandleProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { colors } = useAppTheme();
  const { horizontalEdge, verticalEdge } = corner;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onMove(changeX / photoSize.width, changeY / photoSize.height),
    );

  function moveByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const outwardStep = nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP;
    onMove(
      horizontalEdge === 'right' ? outwardStep : -outwardStep,
      verticalEdge === 'bottom' ? outwardStep : -outwardStep,
    );
  }

  const position = {
    left: crop[horizontalEdge] * photoSize.width,
    top: crop[verticalEdge] * photoSize.height,
  };
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS has no trait for role="slider", so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={t(`crop.corners.${verticalEdge}.${horizontalEdge}`)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByStep}
        style={[styles.handle, position]}
      >
        <View
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onHeader }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 3 },
});
