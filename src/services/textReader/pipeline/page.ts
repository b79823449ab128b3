import { type Box, getCenterX, getCenterY, getHeight } from './geometry';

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

// Multiples of the box's height, by which a rule may be interrupted where it passes the box.
const VERTICAL_RULE_TOLERANCE = 0.3;
const HORIZONTAL_RULE_TOLERANCE = 1;

/** The vertical rules that pass to the left or right of the center of `box`. */
function getRulesAcrossRow(rules: Rules, box: Box): Box[] {
  const y = getCenterY(box);
  const tolerance = VERTICAL_RULE_TOLERANCE * getHeight(box);
  return rules.vertical.filter((rule) => rule.top - tolerance <= y && y <= rule.bottom + tolerance);
}

/** The horizontal rules that pass above or below the center of `box`. */
function getRulesAcrossColumn(rules: Rules, box: Box): Box[] {
  const x = getCenterX(box);
  const tolerance = HORIZONTAL_RULE_TOLERANCE * getHeight(box);
  return rules.horizontal.filter(
    (rule) => rule.left - tolerance <= x && x <= rule.right + tolerance,
  );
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
