import { normalizeRecognizedAmount } from '../amounts';
import type { Box } from '../geometry';
import type { Raster } from '../image/raster';
import type { Page } from '../page';
import { isUnreadableAmount } from '../valueColumns';
import { cropLine, TEXT_STYLE } from './lineImage';
import { preparePage } from './preparePage';
import type { Reading, RecognizeLine } from './recognizer';
import { readAmount, readText, type Reread } from './reread';

// The completed fraction of a page at the end of each step.
const PREPARED_FRACTION = 0.25;
const FIRST_PASS_FRACTION = 0.85;
/** Several times what a form holds. A photo of anything else can yield thousands of boxes. */
const MAX_BOX_COUNT = 800;

/** Reads a photo or scan of one page. `onProgress` receives the completed fraction of the page. */
export async function recognizePage(
  brightness: Raster,
  recognizeLine: RecognizeLine,
  onProgress: (fraction: number) => void,
): Promise<Page> {
  /** Maps `items` concurrently, with progress going from `start` to `end`. */
  function mapWithProgress<Item, Result>(
    items: Item[],
    [start, end]: [number, number],
    map: (item: Item) => Promise<Result>,
  ): Promise<Result[]> {
    let completedCount = 0;
    return Promise.all(
      items.map(async (item) => {
        const result = await map(item);
        onProgress(start + ((end - start) * ++completedCount) / items.length);
        return result;
      }),
    );
  }

  const { density, textBoxes, rules } = await preparePage(brightness, recognizeLine);
  const readings = await mapWithProgress(
    textBoxes.slice(0, MAX_BOX_COUNT),
    [PREPARED_FRACTION, FIRST_PASS_FRACTION],
    async (box): Promise<Box & Reading> => ({
      ...box,
      ...(await recognizeLine(cropLine(density, box, TEXT_STYLE))),
    }),
  );
  const fragments = await mapWithProgress(readings, [FIRST_PASS_FRACTION, 1], async (reading) => {
    const reread: Reread = (style, allowedCharacters) =>
      recognizeLine(cropLine(density, reading, style), allowedCharacters);
    const isAmount =
      normalizeRecognizedAmount(reading.text) !== undefined ||
      isUnreadableAmount(reading, readings);
    const text = isAmount
      ? await readAmount(reading, reread)
      : (await readText(reading, reread)).text;
    return { ...reading, text: text ?? reading.text };
  });
  return { fragments: fragments.filter(({ text }) => text !== ''), rules };
}
