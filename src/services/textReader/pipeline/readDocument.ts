import { MAX_IMAGE_PIXELS } from '../limits';
import { ReadError } from '../textReader';
import { parseFileHeader } from './file/fileHeader';
import { decodeImage } from './image/decodeImage';
import { formatLines } from './layout/formatLines';
import { recognizePage } from './ocr/recognizePage';
import { createRecognizer } from './ocr/recognizer';
import { readPdf } from './pdf/readPdf';

/** Reads a PDF or an image into the lines that `TextReader.read` resolves with. */
export async function readDocument(
  bytes: Uint8Array<ArrayBuffer>,
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  const header = parseFileHeader(bytes);
  if (header.type === 'pdf') return formatLines(await readPdf(bytes, onProgress));

  if (header.pixelCount > MAX_IMAGE_PIXELS) throw new ReadError('imageTooLarge');
  const [brightness, recognizeLine] = await Promise.all([decodeImage(bytes), createRecognizer()]);
  return formatLines([await recognizePage(brightness, recognizeLine, onProgress)]);
}
