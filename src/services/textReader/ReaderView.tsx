'use dom';

import type { DOMProps } from 'expo/dom';
import { type JSX, type SyntheticEvent } from 'react';

import type { ReaderEvent, ReadRequest } from './messages';

interface Props {
  dom?: DOMProps;
  /** Resolves with a part of the file's base64 text, or with an empty string after the last one. */
  readChunk: (index: number) => Promise<string>;
  onEvent: (event: ReaderEvent) => Promise<void>;
}

const PAGE_URL = `${process.env.EXPO_BASE_URL ?? ''}reader/page.html`;

/**
 * Runs one read in a WebView. The reader page has a frame of its own, so that its
 * Content-Security-Policy covers all of it, and unmounting ends its workers and frees their memory.
 */
export default function ReaderView({ readChunk, onEvent }: Props): JSX.Element {
  async function readBase64(): Promise<string> {
    const chunks: string[] = [];
    for (let chunk = await readChunk(0); chunk; chunk = await readChunk(chunks.length)) {
      chunks.push(chunk);
    }
    return chunks.join('');
  }

  async function startRead({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): Promise<void> {
    const request: ReadRequest = { base64: await readBase64() };
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<ReaderEvent>) => onEvent(data);
    // A page on `file:` has an opaque origin, which only the wildcard matches.
    currentTarget.contentWindow?.postMessage(request, '*', [port2]);
  }

  return <iframe src={PAGE_URL} onLoad={startRead} hidden />;
}
