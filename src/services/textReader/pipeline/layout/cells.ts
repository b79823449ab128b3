import { type Box, getCenterX, getCenterY, getHeight, getWidth } from '../geometry';
import { getCell, type Rules } from '../page';

/** In line heights. A taller ruled area is a column of several items, not the cell of one. */
const MAX_CELL_HEIGHT = 11;

export function containsCenter(area: Box, box: Box): boolean {
  const [x, y] = [getCenterX(box), getCenterY(box)];
  return area.left < x && x < area.right && area.top < y && y < area.bottom;
}

/** The cell around `line`, when rules above and below make it a row of a table. */
export function findRowCell(rules: Rules, line: Box): Box | undefined {
  const cell = getCell(rules, line);
  return getHeight(cell) < MAX_CELL_HEIGHT * getHeight(line) ? cell : undefined;
}

/** The cell around `line`, when it has a rule on each of its four sides. */
export function findClosedCell(rules: Rules, line: Box): Box | undefined {
  const cell = findRowCell(rules, line);
  return cell && Number.isFinite(getWidth(cell)) ? cell : undefined;
}

/** The cell to the right of the closed cell around `line`. */
export function findNextCell(rules: Rules, line: Box): Box | undefined {
  const cell = findClosedCell(rules, line);
  const left = (cell?.right ?? Infinity) + getHeight(line);
  return findClosedCell(rules, { ...line, left, right: left });
}
