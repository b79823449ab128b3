export interface TrainingLine {
  text: string;
  /** The PGM file, in base64. */
  image: string;
}

const encodeInteger = (value: number): Buffer => Buffer.from(new Int32Array([value]).buffer);
const encodeBytes = (bytes: Buffer): Buffer => Buffer.concat([encodeInteger(bytes.length), bytes]);
const encodeString = (text: string): Buffer => encodeBytes(Buffer.from(text));

/** Encodes a `.lstmf` file, following `ImageData::Serialize` in Tesseract 5. */
export function encodeLines(lines: TrainingLine[]): Buffer {
  const encodeLine = ({ text, image }: TrainingLine, pageNumber: number): Buffer[] => {
    const [isPresent, isVertical] = [Buffer.of(1), Buffer.of(0)];
    const [fileName, language] = [encodeString(''), encodeString('por')];
    // Training ignores the box, but without one it also tries each line inverted.
    const boxes = [encodeInteger(1), Buffer.alloc(8), encodeInteger(1), encodeString(text)];
    return [
      isPresent,
      fileName,
      encodeInteger(pageNumber),
      encodeBytes(Buffer.from(image, 'base64')),
      language,
      encodeString(text),
      ...boxes,
      isVertical,
    ];
  };
  return Buffer.concat([encodeInteger(lines.length), ...lines.flatMap(encodeLine)]);
}
