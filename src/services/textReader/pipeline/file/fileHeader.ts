import { ReadError } from '../../textReader';

export type FileHeader = { type: 'pdf' } | { type: 'image'; pixelCount: number };

/** PDF readers accept a signature anywhere in the first kilobyte. */
const SIGNATURE_LENGTH = 1024;
/** The start-of-frame markers; 0xC4, 0xC8 and 0xCC in their range are other segments. */
const JPEG_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];

function getJpegPixelCount(view: DataView): number {
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint8(offset + 1))) {
    const isFillByte = view.getUint8(offset + 1) === 0xff;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return view.getUint16(offset + 5) * view.getUint16(offset + 7);
}

function getPngPixelCount(view: DataView): number {
  return view.getUint32(16) * view.getUint32(20);
}

function getWebpPixelCount(view: DataView, chunkType: string): number {
  if (chunkType === 'VP8X') {
    return ((view.getUint32(24, true) & 0xffffff) + 1) * ((view.getUint32(26, true) >>> 8) + 1);
  }
  if (chunkType === 'VP8L') {
    const bits = view.getUint32(21, true);
    return ((bits & 0x3fff) + 1) * (((bits >>> 14) & 0x3fff) + 1);
  }
  return (view.getUint16(26, true) & 0x3fff) * (view.getUint16(28, true) & 0x3fff);
}

function getImagePixelCount(view: DataView, signature: string): number {
  if (signature.startsWith('\xff\xd8\xff')) return getJpegPixelCount(view);
  if (signature.startsWith('\x89PNG')) return getPngPixelCount(view);
  if (/^RIFF.{4}WEBP/s.test(signature)) return getWebpPixelCount(view, signature.slice(12, 16));
  throw new ReadError('unsupportedFile');
}

/** Identifies a PDF, JPEG, PNG or WebP file by its content, without decoding it. */
export function parseFileHeader(bytes: Uint8Array): FileHeader {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.includes('%PDF-')) return { type: 'pdf' };
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return { type: 'image', pixelCount: getImagePixelCount(view, signature) };
  } catch (error) {
    // A DataView throws a RangeError when the header is truncated.
    throw error instanceof RangeError ? new ReadError('corruptFile') : error;
  }
}
