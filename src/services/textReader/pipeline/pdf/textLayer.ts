import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

import { findMinimum, getSum } from '../collections';
import type { Fragment } from '../page';

export interface TextLayer {
  /** Turns the page so that its text is upright. */
  viewport: PageViewport;
  words: Fragment[];
}

/** The long side, in pixels, at which a page's table rules are looked for. */
const LONG_SIDE = 1800;
const ROTATIONS = [0, 90, 180, 270];
// Shares of the font size that a line of text covers around its baseline, as OCR would box it.
const ASCENT = 0.75;
const DESCENT = 0.1;

/** `getTextContent` iterates a stream asynchronously, which WebKit does not support. */
async function getTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const items: TextContent['items'] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items);
  }
  return items.filter((item): item is TextItem => 'str' in item && item.str.trim() !== '');
}

/** The clockwise page rotation, in degrees, that makes `item` upright. */
function getUprightRotation({ transform: [scaleX, skewY] }: TextItem): number {
  return (Math.round((Math.atan2(skewY, scaleX) * 180) / Math.PI / 10) * 10 + 360) % 360;
}

/** PDF.js gives one position per item, so each word's is estimated from its character offsets. */
function splitIntoWords(item: TextItem, viewport: PageViewport): Fragment[] {
  const [, , skewX, scaleY, x, y] = item.transform;
  const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y);
  const fontSize = Math.hypot(skewX, scaleY) * viewport.scale;
  const characterWidth = (item.width * viewport.scale) / item.str.length;
  return [...item.str.matchAll(/[|│]|[^\s|│]+/g)].map(({ 0: text, index }) => ({
    text,
    left: left + index * characterWidth,
    right: left + (index + text.length) * characterWidth,
    top: baseline - ASCENT * fontSize,
    bottom: baseline + DESCENT * fontSize,
  }));
}

export function getScaledViewport(
  page: PDFPageProxy,
  longSide: number,
  rotation?: number,
): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: longSide / Math.max(width, height), rotation });
}

/** The words of a page in its main direction, which leaves out watermarks and margin stamps. */
export async function getTextLayer(page: PDFPageProxy): Promise<TextLayer> {
  const items = await getTextItems(page);
  const getUprightItems = (rotation?: number): TextItem[] =>
    items.filter((item) => getUprightRotation(item) === rotation);
  const rotation = findMinimum(
    ROTATIONS,
    (candidate) => -getSum(getUprightItems(candidate).map((item) => item.str.length)),
  );
  const viewport = getScaledViewport(page, LONG_SIDE, rotation);
  return {
    viewport,
    words: getUprightItems(rotation).flatMap((item) => splitIntoWords(item, viewport)),
  };
}
