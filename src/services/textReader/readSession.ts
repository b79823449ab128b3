import { IDLE_TIMEOUT_MS } from './limits';
import type { ReaderEvent } from './messages';
import { ReadError, type ReadErrorCode, type ReadOptions } from './textReader';

/** The native side of one read. */
export interface ReadSession {
  result: Promise<string[]>;
  readChunk(index: number): Promise<string>;
  handleEvent(event: ReaderEvent): Promise<void>;
  fail(code: ReadErrorCode): void;
  /** The idle timeout stops while suspended, and starts over afterwards. */
  setSuspended(isSuspended: boolean): void;
}

/** Each chunk reaches the WebView as the source of one injected script. */
const CHUNK_LENGTH = 1024 * 1024;

export function startReadSession(base64: string, { signal, onProgress }: ReadOptions): ReadSession {
  let resolve: (lines: string[]) => void;
  let reject: (error: ReadError) => void;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  let isSuspended = false;

  const fail = (code: ReadErrorCode): void => reject(new ReadError(code));
  const cancel = (): void => fail('cancelled');
  const restartTimer = (): void => {
    clearTimeout(timer);
    if (!isSuspended) timer = setTimeout(() => fail('timeout'), IDLE_TIMEOUT_MS);
  };

  const result = new Promise<string[]>((resolveResult, rejectResult) => {
    resolve = resolveResult;
    reject = rejectResult;
  }).finally(() => {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  });
  restartTimer();
  signal?.addEventListener('abort', cancel);

  return {
    result,
    fail,
    setSuspended(value) {
      isSuspended = value;
      restartTimer();
    },
    readChunk: async (index) => base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    async handleEvent(event) {
      if (isSettled) return;
      if (event.type === 'success') return resolve(event.lines);
      if (event.type === 'failure') return fail(event.code);
      restartTimer();
      onProgress?.(event.fraction);
    },
  };
}
