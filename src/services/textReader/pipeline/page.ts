import { type Box, getCenterX, getCenterY } from './geometry';

/** A run of text on one line, with no table rule or wide gap inside it. */
export interface Fragment extends Box {
  text: string;
}

export interface Rules {
  horizontal: Box[];
  vertical: Box[];
}

/** What both a PDF text layer and OCR reduce a page to. */
export interface Page {
  fragments: Fragment[];
  rules: Rules;
}

/** The vertical rules that cross the center line of `box`. */
export function getRulesAcrossRow(rules: Rules, box: Box): Box[] {
  const y = getCenterY(box);
  return rules.vertical.filter((rule) => rule.top <= y && y <= rule.bottom);
}

/** The horizontal rules that pass above or below the center of `box`. */
export function getRulesAcrossColumn(rules: Rules, box: Box): Box[] {
  const x = getCenterX(box);
  return rules.horizontal.filter((rule) => rule.left <= x && x <= rule.right);
}

export function hasVerticalRuleBetween(rules: Rules, left: Box, right: Box): boolean {
  return getRulesAcrossRow(rules, right).some(
    (rule) => getCenterX(left) < getCenterX(rule) && getCenterX(rule) < getCenterX(right),
  );
}

export function hasHorizontalRuleBetween(rules: Rules, upper: Box, lower: Box): boolean {
  return getRulesAcrossColumn(rules, lower).some(
    (rule) => getCenterY(upper) < getCenterY(rule) && getCenterY(rule) < getCenterY(lower),
  );
}

/** The area around `box` up to the nearest rule on each side; a side with no rule is infinite. */
export function getCell(rules: Rules, box: Box): Box {
  const xs = getRulesAcrossRow(rules, box).map(getCenterX);
  const ys = getRulesAcrossColumn(rules, box).map(getCenterY);
  return {
    left: Math.max(...xs.filter((x) => x < getCenterX(box))),
    right: Math.min(...xs.filter((x) => x >= getCenterX(box))),
    top: Math.max(...ys.filter((y) => y < getCenterY(box))),
    bottom: Math.min(...ys.filter((y) => y >= getCenterY(box))),
  };
}
