import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Photo } from '../../services/documentFiles/documentFiles';
import {
  fitSize,
  moveCorner,
  rotateSize,
  type CropArea,
  type CropCorner,
  type PhotoEdit,
  type Size,
} from '../../services/documentFiles/photoGeometry';
import { CropHandle } from './CropHandle';

const CORNERS: CropCorner[] = [
  { verticalEdge: 'top', horizontalEdge: 'left' },
  { verticalEdge: 'top', horizontalEdge: 'right' },
  { verticalEdge: 'bottom', horizontalEdge: 'left' },
  { verticalEdge: 'bottom', horizontalEdge: 'right' },
];

interface PhotoCropperProps {
  photo: Photo;
  edit: PhotoEdit;
  onChangeCrop: (update: (crop: CropArea) => CropArea) => void;
}

/** Dims the photo outside `crop`, with a border as wide as each cropped margin. */
function CropOverlay({ crop, size }: { crop: CropArea; size: Size }): ReactElement {
  const { colors } = useAppTheme();
  const margins = {
    borderColor: colors.backdrop,
    borderLeftWidth: crop.left * size.width,
    borderRightWidth: (1 - crop.right) * size.width,
    borderTopWidth: crop.top * size.height,
    borderBottomWidth: (1 - crop.bottom) * size.height,
  };
  return (
    <View style={[StyleSheet.absoluteFill, margins]}>
      <View style={[styles.outline, { borderColor: colors.primary }]} />
    </View>
  );
}

/** Shows the whole photo, at any proportion, with a handle on each corner of the crop area. */
export function PhotoCropper({ photo, edit, onChangeCrop }: PhotoCropperProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const { quarterTurns, crop } = edit;
  const size = fitSize(rotateSize(photo, quarterTurns), bounds);
  const rotation = { transform: [{ rotate: `${quarterTurns * 90}deg` }] };
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width - MIN_TOUCH_SIZE, height: layout.height - MIN_TOUCH_SIZE })
      }
    >
      {/* Android delivers no touch outside a parent, so the frame has room for the handles. */}
      <View style={styles.frame}>
        <View style={[styles.photo, size]}>
          <Image
            source={photo.uri}
            cachePolicy="none"
            accessible
            accessibilityLabel={t('crop.photo')}
            style={[rotateSize(size, quarterTurns), rotation]}
          />
          <CropOverlay crop={crop} size={size} />
        </View>
        {CORNERS.map((corner) => (
          <CropHandle
            key={corner.verticalEdge + corner.horizontalEdge}
            corner={corner}
            crop={crop}
            photoSize={size}
            onMove={(deltaX, deltaY) =>
              onChangeCrop((current) => moveCorner(current, corner, deltaX, deltaY))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', padding: MIN_TOUCH_SIZE / 2 },
  photo: { alignItems: 'center', justifyContent: 'center' },
  outline: { flex: 1, borderWidth: 2 },
});
