import type { Box } from '../geometry';
import type { Rules } from '../page';
import { estimateTextHeight, findComponents } from './components';
import { getInkMask } from './ink';
import type { Raster } from './raster';
import { fillBoxes, findRules } from './rules';
import { findTextBoxes } from './textBoxes';
import { findTypedRules } from './typedRules';

export interface SegmentedPage {
  /** The ink density with the rules erased. */
  density: Raster;
  textBoxes: Box[];
  rules: Rules;
}

const RULE_MARGIN_PIXELS = 2;
/** A light gray rule passes only a threshold at which blurred text would run together. */
const FAINT_THRESHOLD_SCALE = 0.55;

/** Separates a rectified ink density into table rules and single-line boxes of text. */
export function segmentPage(rectified: Raster): SegmentedPage {
  const mask = getInkMask(rectified);
  const components = findComponents(mask);
  const textHeight = estimateTextHeight(components);
  const faintRules = findRules(getInkMask(rectified, FAINT_THRESHOLD_SCALE), textHeight);
  const darkRules = findRules(mask, textHeight);
  darkRules.vertical.push(...findTypedRules(components, textHeight));
  const rules = {
    horizontal: [...darkRules.horizontal, ...faintRules.horizontal],
    vertical: [...darkRules.vertical, ...faintRules.vertical],
  };

  const density = { ...rectified, data: rectified.data.slice() };
  for (const raster of [mask, density]) {
    fillBoxes(raster, [...darkRules.horizontal, ...darkRules.vertical], RULE_MARGIN_PIXELS, 0);
    fillBoxes(raster, [...faintRules.horizontal, ...faintRules.vertical], 0, 0);
  }
  return { density, rules, textBoxes: findTextBoxes(mask, rules, textHeight) };
}
