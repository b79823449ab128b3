import { ReadError } from '../../textReader';
import { parseFileHeader } from './fileHeader';

const fromHex = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');
const WEBP = '52494646 00000000 57454250';

it.each([
  ['JPEG', 'ffd8 ffe1 0004 0000 ffff c2 0011 08 0bb8 0fa0'],
  ['PNG', '89504e470d0a1a0a 0000000d 49484452 00000fa0 00000bb8'],
  ['lossy WebP', `${WEBP} 56503820 00000000 000000 9d012a a00f b80b`],
  ['lossless WebP', `${WEBP} 5650384c 00000000 2f 9fcfed02`],
  ['extended WebP', `${WEBP} 56503858 0a000000 00000000 9f0f00 b70b00`],
])('reads the pixel count of a 4000 × 3000 %s', (_, hex) => {
  expect(parseFileHeader(fromHex(hex))).toEqual({ type: 'image', pixelCount: 12_000_000 });
});

it('accepts a PDF with bytes before its signature', () => {
  expect(parseFileHeader(Buffer.from('\r\n%PDF-1.4'))).toEqual({ type: 'pdf' });
});

it('rejects a truncated image header as corrupt', () => {
  expect(() => parseFileHeader(fromHex('ffd8 ffe1 4000'))).toThrow(new ReadError('corruptFile'));
});

it.each(['', 'PK\x03\x04'])('rejects the content %j as unsupported', (content) => {
  expect(() => parseFileHeader(Buffer.from(content))).toThrow(new ReadError('unsupportedFile'));
});
