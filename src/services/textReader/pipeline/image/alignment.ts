/** Coordinates centered on the image; the long side of a whole page runs from -1 to 1. */
export interface Points {
  xs: Float32Array;
  ys: Float32Array;
}

const MAX_OFFSET = 2;

/** About `count` of `points`, evenly spread. */
export function thinPoints({ xs, ys }: Points, count: number): Points {
  const stride = Math.ceil(xs.length / count);
  const isKept = (_: number, index: number): boolean => index % stride === 0;
  return { xs: xs.filter(isKept), ys: ys.filter(isKept) };
}

/**
 * Returns a function that scores how well `offsets`, one per ink point, gather on a few lines: the
 * energy of the edges of their histogram.
 */
export function createAlignmentScorer(binWidth: number): (offsets: Float32Array) => number {
  const bins = new Int32Array(Math.round((2 * MAX_OFFSET) / binWidth));
  const binsPerUnit = 1 / binWidth;
  return (offsets) => {
    bins.fill(0);
    for (let index = 0; index < offsets.length; index++) {
      const bin = (((offsets[index] ?? 0) + MAX_OFFSET) * binsPerUnit) | 0;
      if (bin >= 0 && bin < bins.length) bins[bin] = (bins[bin] ?? 0) + 1;
    }
    let score = 0;
    for (let bin = 1; bin < bins.length; bin++) {
      const difference = (bins[bin] ?? 0) - (bins[bin - 1] ?? 0);
      score += difference * difference;
    }
    return score;
  };
}
