import { type Box, getHeight, getWidth } from '../geometry';
import { getSum } from '../collections';
import { mapPixels, type Raster } from './raster';

export interface Component extends Box {
  pixelCount: number;
}

const MIN_GLYPH_SIZE = 7;
const MAX_GLYPH_SIZE = 90;
const MAX_WORD_ASPECT_RATIO = 10;
/** A sparser component is a piece of a table grid or a signature. */
const MIN_GLYPH_FILL = 0.2;
/** Capitals and digits are the taller part of mixed text. */
const CAPITAL_QUANTILE = 0.65;

/** Clears from `pixels` the component that holds `startIndex`, and measures it. */
function extractComponent(pixels: Uint8Array, width: number, startIndex: number): Component {
  const component = { left: Infinity, top: Infinity, right: 0, bottom: 0, pixelCount: 0 };
  const stack = [startIndex];
  const visit = (index: number): void => {
    if (!pixels[index]) return;
    pixels[index] = 0;
    stack.push(index);
  };
  pixels[startIndex] = 0;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    component.left = Math.min(component.left, x);
    component.right = Math.max(component.right, x + 1);
    component.top = Math.min(component.top, y);
    component.bottom = Math.max(component.bottom, y + 1);
    component.pixelCount++;
    if (x > 0) visit(index - 1);
    if (x < width - 1) visit(index + 1);
    if (y > 0) visit(index - width);
    if (index + width < pixels.length) visit(index + width);
  }
  return component;
}

/** The 4-connected components of `mask`. */
export function findComponents(mask: Raster): Component[] {
  const pixels = mask.data.slice();
  const components: Component[] = [];
  for (let index = pixels.indexOf(1); index >= 0; index = pixels.indexOf(1, index)) {
    components.push(extractComponent(pixels, mask.width, index));
  }
  return components;
}

/** The components of `mask` that hold a pixel of `seeds`. */
export function floodFill(mask: Raster, seeds: Raster): Raster {
  const unreached = mask.data.slice();
  for (let index = 0; index < unreached.length; index++) {
    if (seeds.data[index] && unreached[index]) extractComponent(unreached, mask.width, index);
  }
  return mapPixels(mask, (value, index) => value - (unreached[index] ?? 0));
}

/** Whether a component has the size and fill of a letter or a blurred word, in any orientation. */
export function isGlyphLike(component: Component): boolean {
  const shortSide = Math.min(getWidth(component), getHeight(component));
  return (
    shortSide >= MIN_GLYPH_SIZE &&
    shortSide <= MAX_GLYPH_SIZE &&
    Math.max(getWidth(component), getHeight(component)) <= MAX_WORD_ASPECT_RATIO * shortSide &&
    component.pixelCount >= MIN_GLYPH_FILL * getWidth(component) * getHeight(component)
  );
}

/** The height of a capital letter in the body text, weighted by width so that specks count little. */
export function estimateTextHeight(components: Component[]): number {
  const glyphs = components
    .filter(isGlyphLike)
    .sort((first, second) => getHeight(first) - getHeight(second));
  let remainingWidth = CAPITAL_QUANTILE * getSum(glyphs.map(getWidth));
  for (const glyph of glyphs) {
    remainingWidth -= getWidth(glyph);
    if (remainingWidth <= 0) return getHeight(glyph);
  }
  return MIN_GLYPH_SIZE;
}
