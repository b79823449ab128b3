/** An axis-aligned rectangle in pixels; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getCenterX = (box: Box): number => (box.left + box.right) / 2;
export const getCenterY = (box: Box): number => (box.top + box.bottom) / 2;

/** The shared width of two boxes; a negative result is the gap between them. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** The shared height of two boxes; a negative result is the gap between them. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function isOnSameLine(first: Box, second: Box): boolean {
  return getOverlapY(first, second) > 0.5 * Math.min(getHeight(first), getHeight(second));
}

export function getBoundingBox(boxes: Box[]): Box {
  return boxes.reduce(
    (bounds, box) => ({
      left: Math.min(bounds.left, box.left),
      top: Math.min(bounds.top, box.top),
      right: Math.max(bounds.right, box.right),
      bottom: Math.max(bounds.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function transposeBox(box: Box): Box {
  return { left: box.top, top: box.left, right: box.bottom, bottom: box.right };
}
