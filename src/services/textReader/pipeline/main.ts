/** Entry point of `main.js`: answers each `ReadRequest` that the page receives. */
import type { ReaderEvent, ReadRequest } from '../messages';
import { ReadError } from '../textReader';
import { readDocument } from './readDocument';

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

window.addEventListener('message', async ({ data, ports, source }: MessageEvent<ReadRequest>) => {
  const [port] = ports;
  if (source !== window.parent || !port) return;
  const emit = (event: ReaderEvent): void => port.postMessage(event);
  try {
    const lines = await readDocument(decodeBase64(data.base64), (fraction) =>
      emit({ type: 'progress', fraction }),
    );
    emit({ type: 'success', lines });
  } catch (error) {
    emit({ type: 'failure', code: error instanceof ReadError ? error.code : 'readerFailed' });
  }
});
