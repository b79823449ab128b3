import { type Box, getWidth, transposeBox } from '../geometry';
import type { Rules } from '../page';
import { createRaster, type Raster, transpose } from './raster';

// Lengths are multiples of the text height.
const MIN_HORIZONTAL_LENGTH = 4;
const MIN_VERTICAL_LENGTH = 3;
/** A shorter vertical stroke is a rule only when it joins two horizontal rules. */
const MIN_DIVIDER_LENGTH = 1.3;
const MAX_THICKNESS = 0.5;
/** A blurred word is also a long stroke, but less of it is thin. */
const MIN_THIN_SHARE = 0.7;
const MIN_DIVIDER_THIN_SHARE = 0.4;
const JOINT_TOLERANCE_PIXELS = 2;

/** Calls `visit` for each horizontal run of set pixels. */
function forEachRun(mask: Raster, visit: (run: Box) => void): void {
  for (let top = 0; top < mask.height; top++) {
    const row = mask.data.subarray(top * mask.width, (top + 1) * mask.width);
    for (let left = row.indexOf(1); left >= 0;) {
      let right = left + 1;
      while (right < row.length && row[right]) right++;
      visit({ left, top, right, bottom: top + 1 });
      left = row.indexOf(1, right);
    }
  }
}

/** The share of the columns of `run` in which the ink is at most `maxThickness` pixels high. */
function getThinShare({ width, data }: Raster, run: Box, maxThickness: number): number {
  let thinCount = 0;
  for (let index = run.top * width + run.left; index < run.top * width + run.right; index++) {
    let above = 0;
    let below = 0;
    while (above < maxThickness && data[index - (above + 1) * width]) above++;
    while (below < maxThickness && data[index + (below + 1) * width]) below++;
    if (above + below < maxThickness) thinCount++;
  }
  return thinCount / getWidth(run);
}

function findRuns(mask: Raster, isRule: (run: Box) => boolean): Box[] {
  const runs: Box[] = [];
  forEachRun(mask, (run) => {
    if (isRule(run)) runs.push(run);
  });
  return runs;
}

/** Sets every pixel of `boxes`, each grown by `margin` pixels, to `value`. */
export function fillBoxes(raster: Raster, boxes: Box[], margin: number, value: number): void {
  for (const box of boxes) {
    const left = Math.max(0, box.left - margin);
    const right = Math.min(raster.width, box.right + margin);
    const bottom = Math.min(raster.height, box.bottom + margin);
    for (let y = Math.max(0, box.top - margin); y < bottom; y++) {
      raster.data.fill(value, y * raster.width + left, y * raster.width + right);
    }
  }
}

/**
 * Finds the table rules of an upright ink mask. Each rule is returned as the one-pixel runs that
 * make it up, so a slightly bent rule is followed exactly.
 */
export function findRules(mask: Raster, textHeight: number): Rules {
  const maxThickness = MAX_THICKNESS * textHeight;
  const horizontal = findRuns(
    mask,
    (run) =>
      getWidth(run) >= MIN_HORIZONTAL_LENGTH * textHeight &&
      getThinShare(mask, run, maxThickness) >= MIN_THIN_SHARE,
  );

  const joints = createRaster(mask.width, mask.height);
  fillBoxes(joints, horizontal, JOINT_TOLERANCE_PIXELS, 1);
  const isJoint = (x: number, y: number): boolean => joints.data[y * mask.width + x] === 1;
  const transposed = transpose(mask);
  const vertical = findRuns(transposed, (run) => {
    if (getWidth(run) < MIN_DIVIDER_LENGTH * textHeight) return false;
    const thinShare = getThinShare(transposed, run, maxThickness);
    return isJoint(run.top, run.left) && isJoint(run.top, run.right - 1)
      ? thinShare >= MIN_DIVIDER_THIN_SHARE
      : getWidth(run) >= MIN_VERTICAL_LENGTH * textHeight && thinShare >= MIN_THIN_SHARE;
  });
  return { horizontal, vertical: vertical.map(transposeBox) };
}
