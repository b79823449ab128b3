export type ReadErrorCode =
  | 'passwordProtected'
  | 'corruptFile'
  | 'unsupportedFile'
  | 'fileTooLarge'
  | 'tooManyPages'
  | 'imageTooLarge'
  | 'timeout'
  | 'cancelled'
  | 'readerFailed';

export class ReadError extends Error {
  constructor(readonly code: ReadErrorCode) {
    super(`TextReader.read failed with code "${code}"`);
    this.name = 'ReadError';
  }
}

export interface ReadOptions {
  /** Aborting rejects the read with the code `cancelled`. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TextReader {
  /**
   * Resolves with the lines of the image or PDF at `uri`, in reading order: one "code label value"
   * line per label and value pair, and a heading line wherever earnings or deductions begin.
   * Rejects with a `ReadError`.
   */
  read(uri: string, options?: ReadOptions): Promise<string[]>;
}
