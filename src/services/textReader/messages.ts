import type { ReadErrorCode } from './textReader';

/** Posted to the reader page, together with the port that receives its events. */
export interface ReadRequest {
  base64: string;
}

export type ReaderEvent =
  | { type: 'progress'; fraction: number }
  | { type: 'success'; lines: string[] }
  | { type: 'failure'; code: ReadErrorCode };
