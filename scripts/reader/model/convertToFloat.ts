/**
 * Tesseract trains only floating-point networks, and the published Portuguese one holds 8-bit
 * weights. This follows the `Serialize` methods in Tesseract 5's `src/lstm/`.
 */

const INTEGER_FLAG = 1;
const LAYER_LEARNING_RATE_FLAG = 64;
const LSTM_GATE_COUNT = 4;
// Sizes and offsets in bytes.
/** Two booleans, the flags, and the numbers of inputs, outputs and weights. */
const LAYER_HEADER_SIZE = 18;
const FLAGS_OFFSET = 2;
/** Batch, height, width, depth and loss type. */
const INPUT_SHAPE_SIZE = 20;
const HEIGHT_OFFSET = 4;
const WINDOW_SIZE = 8;

/** Rewrites the `.lstm` file `source` with floating-point weights, for lines of `lineHeight` pixels. */
export function convertToFloat(source: Buffer, lineHeight: number): Buffer {
  const chunks: Buffer[] = [];
  let offset = 0;

  const read = (length: number): Buffer => Buffer.from(source.subarray(offset, (offset += length)));
  function copy(length: number): Buffer {
    const chunk = read(length);
    chunks.push(chunk);
    return chunk;
  }
  const copyInteger = (): number => copy(4).readInt32LE();
  const copyString = (): string => copy(copyInteger()).toString();
  function clearIntegerFlag(chunk: Buffer): void {
    chunk.writeUInt8(chunk.readUInt8() & ~INTEGER_FLAG);
  }

  function convertMatrix(): void {
    clearIntegerFlag(copy(1));
    const [rowCount, columnCount] = [copyInteger(), copyInteger()];
    // The matrix's filler value comes first.
    const [, ...integers] = new Int8Array(read(1 + rowCount * columnCount));
    const scales = read(8 * read(4).readInt32LE());
    const weights = integers.map(
      (integer, index) => integer * scales.readDoubleLE(8 * Math.floor(index / columnCount)),
    );
    chunks.push(Buffer.from(new Float64Array([0, ...weights]).buffer));
  }

  function convertLayer(): void {
    copy(1);
    const type = copyString();
    const flags = copy(LAYER_HEADER_SIZE).readInt32LE(FLAGS_OFFSET);
    copyString();
    if (type === 'Input') {
      copy(INPUT_SHAPE_SIZE).writeInt32LE(lineHeight, HEIGHT_OFFSET);
    } else if (type === 'Convolve' || type === 'Maxpool') {
      copy(WINDOW_SIZE);
    } else if (type === 'Tanh' || type === 'Softmax') {
      convertMatrix();
    } else if (type.endsWith('LSTM')) {
      copyInteger();
      for (let gate = 0; gate < LSTM_GATE_COUNT; gate++) convertMatrix();
    } else {
      for (let layerCount = copyInteger(); layerCount > 0; layerCount--) convertLayer();
      if (flags & LAYER_LEARNING_RATE_FLAG) copy(4 * copyInteger());
    }
  }

  convertLayer();
  copyString();
  clearIntegerFlag(copy(4));
  copy(source.length - offset);
  return Buffer.concat(chunks);
}
