import { findMinimum } from './collections';
import { type Box, getBoundingBox, getCenterY, isOnSameLine } from './geometry';

export interface Run<Item> extends Box {
  items: Item[];
}

/**
 * Chains glyphs or words from left to right. An item joins the run on its line for which
 * `canAppend` holds, and otherwise starts a run.
 */
export function groupIntoRuns<Item extends Box>(
  items: Item[],
  canAppend: (run: Run<Item>, item: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of [...items].sort((first, second) => first.left - second.left)) {
    const run = findMinimum(
      runs.filter((candidate) => isOnSameLine(candidate, item) && canAppend(candidate, item)),
      (candidate) => Math.abs(getCenterY(candidate) - getCenterY(item)),
    );
    if (run) {
      Object.assign(run, getBoundingBox([run, item]));
      run.items.push(item);
    } else {
      runs.push({ ...getBoundingBox([item]), items: [item] });
    }
  }
  return runs;
}
