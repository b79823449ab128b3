import type { Random } from '../generator/random';

export function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${width} × ${height} canvas`);
  return context;
}

/** Draws `source` turned by `angle` and scaled by `scale` about its center, on white. */
function transformImage(
  source: OffscreenCanvas | ImageBitmap,
  scale: number,
  angle: number,
  style: Partial<CanvasImageSmoothing & CanvasFilters> = {},
): OffscreenCanvasRenderingContext2D {
  const context = createContext(
    Math.round(source.width * scale),
    Math.round(source.height * scale),
  );
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate(angle);
  context.scale(scale, scale);
  Object.assign(context, { imageSmoothingQuality: 'medium' }, style);
  context.drawImage(source, -source.width / 2, -source.height / 2);
  return context;
}

function addMotionBlur(
  random: Random,
  context: OffscreenCanvasRenderingContext2D,
  fontSize: number,
): void {
  const getOffset = (): number => fontSize * random.getNumber(-0.09, 0.09);
  context.resetTransform();
  Object.assign(context, { filter: 'none', globalAlpha: 0.5 });
  context.drawImage(context.canvas, getOffset(), getOffset());
}

/** Lowers the contrast and adds sensor noise. A `threshold` gives the two tones of a fax. */
function exposeImage(
  random: Random,
  context: OffscreenCanvasRenderingContext2D,
  threshold?: number,
): void {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const white = random.getNumber(120, 255);
  const black = white * random.getNumber(0, 0.45);
  const noise = random.getNumber(0, 0.3) ** 2 * white;
  for (let index = 0; index < image.data.length; index += 4) {
    const value = (image.data[index] ?? 0) + random.getNumber(-noise, noise);
    const tone = threshold === undefined ? value / 255 : Number(value > threshold);
    image.data.fill(black + tone * (white - black), index, index + 3);
  }
  context.putImageData(image, 0, 0);
}

/** Photographs or scans `sheet`, whose font size is `fontSize` pixels, and straightens it again. */
export async function degradeSheet(
  random: Random,
  sheet: OffscreenCanvas,
  fontSize: number,
): Promise<OffscreenCanvas> {
  const capturedFontSize = 10.5 * 3 ** (random.getNumber(0, 1) ** 1.7);
  const scale = capturedFontSize / fontSize;
  const isTwoTone = capturedFontSize > 20 && random.getBoolean(0.3);
  const blur = fontSize * random.getNumber(0, isTwoTone ? 0.03 : 0.075);
  const angle = random.getNumber(-0.02, 0.02);
  const focused = transformImage(sheet, 1, 0, { filter: `blur(${blur}px)` });
  if (!isTwoTone && random.getBoolean(0.25)) addMotionBlur(random, focused, fontSize);
  const reduced = transformImage(focused.canvas, scale, 0);
  // Scaling without smoothing drops or repeats rows of pixels, as a crease or a cheap scanner does.
  const zoom = random.getNumber(0.94, 1.05);
  const captured = transformImage(reduced.canvas, zoom, angle, {
    imageSmoothingEnabled: random.getBoolean(0.55),
  });
  exposeImage(random, captured, isTwoTone ? random.getNumber(120, 200) : undefined);
  const quality = random.getNumber(0.45, 0.95);
  const jpeg = await captured.canvas.convertToBlob({ type: 'image/jpeg', quality });
  const enlarged = transformImage(await createImageBitmap(jpeg), 1 / (scale * zoom), 0, {
    imageSmoothingQuality: 'high',
  });
  return transformImage(enlarged.canvas, 1, -angle).canvas;
}
