export interface Size {
  width: number;
  height: number;
}

/** Edges as fractions of the rotated photo, from 0 to 1. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PhotoEdit {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  crop: CropArea;
}

export interface CropCorner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

export const NO_EDIT: PhotoEdit = {
  quarterTurns: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

const MIN_CROP_FRACTION = 0.2;

export function isUnedited({ quarterTurns, crop }: PhotoEdit): boolean {
  return quarterTurns === 0 && crop.right - crop.left === 1 && crop.bottom - crop.top === 1;
}

/** Turns the photo clockwise. The crop area stays on the same part of it. */
export function rotateEdit({ quarterTurns, crop }: PhotoEdit): PhotoEdit {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` down, never up, until it fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves `corner` by fractions of the photo, keeping the area inside it and not too small. */
export function moveCorner(
  crop: CropArea,
  { horizontalEdge, verticalEdge }: CropCorner,
  deltaX: number,
  deltaY: number,
): CropArea {
  const movedEdges: CropArea = {
    left: clamp(crop.left + deltaX, 0, crop.right - MIN_CROP_FRACTION),
    right: clamp(crop.right + deltaX, crop.left + MIN_CROP_FRACTION, 1),
    top: clamp(crop.top + deltaY, 0, crop.bottom - MIN_CROP_FRACTION),
    bottom: clamp(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION, 1),
  };
  return {
    ...crop,
    [horizontalEdge]: movedEdges[horizontalEdge],
    [verticalEdge]: movedEdges[verticalEdge],
  };
}

/** Rounds down, because the native crop rejects a rectangle that exceeds the image. */
export function toCropRectangle(
  { left, top, right, bottom }: CropArea,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.floor(left * width);
  const originY = Math.floor(top * height);
  return {
    originX,
    originY,
    width: Math.floor(right * width) - originX,
    height: Math.floor(bottom * height) - originY,
  };
}
