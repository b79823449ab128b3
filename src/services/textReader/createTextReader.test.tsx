import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createTextReader } from './createTextReader';
import type { DocumentFile } from './documentFile';
import { IDLE_TIMEOUT_MS, MAX_FILE_BYTES } from './limits';
import ReaderView from './ReaderView';
import { ReadError, type ReadOptions } from './textReader';

// The WebView is native. test/e2e/reader.spec.ts runs the page that it loads.
jest.mock('./ReaderView', () => () => null);

const getViewProps = () => screen.UNSAFE_getByType(ReaderView).props;
const isViewMounted = () => screen.UNSAFE_queryByType(ReaderView) !== null;

/** Mounts the host and starts a read. `outcome` resolves with the lines or with the error. */
async function startRead(options?: ReadOptions, file: Partial<DocumentFile> = {}) {
  const { textReader, TextReaderHost } = createTextReader(() => ({
    size: 3,
    base64: async () => 'QUJD',
    ...file,
  }));
  await renderAsync(<TextReaderHost />);
  let outcome: Promise<unknown> | undefined;
  await act(async () => {
    outcome = textReader.read('file:///document.pdf', options).catch((error) => error);
  });
  return { textReader, outcome };
}

function changeAppState(appState: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  listener?.(appState);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the lines that the view reports', async () => {
  const { outcome } = await startRead();
  await act(() => getViewProps().onEvent({ type: 'success', lines: ['50 Saldo 20,00'] }));
  expect(await outcome).toEqual(['50 Saldo 20,00']);
});

it('mounts the view only while reading', async () => {
  await startRead();
  expect(isViewMounted()).toBe(true);
  await act(() => getViewProps().onEvent({ type: 'success', lines: [] }));
  expect(isViewMounted()).toBe(false);
});

it('hands the whole file to the view in chunks', async () => {
  const base64 = 'QUJD'.repeat(300_000);
  await startRead({}, { base64: async () => base64 });
  const chunks = await Promise.all([0, 1, 2].map((index) => getViewProps().readChunk(index)));
  expect(chunks.join('') === base64).toBe(true);
  expect(chunks.at(-1)).toBe('');
});

it('forwards progress', async () => {
  const onProgress = jest.fn();
  await startRead({ onProgress });
  await getViewProps().onEvent({ type: 'progress', fraction: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('rejects with the code that the view reports', async () => {
  const { outcome } = await startRead();
  await act(() => getViewProps().onEvent({ type: 'failure', code: 'passwordProtected' }));
  expect(await outcome).toEqual(new ReadError('passwordProtected'));
});

it('rejects an oversized file without loading it', async () => {
  const base64 = jest.fn();
  const { outcome } = await startRead({}, { size: MAX_FILE_BYTES + 1, base64 });
  expect(await outcome).toEqual(new ReadError('fileTooLarge'));
  expect(base64).not.toHaveBeenCalled();
});

it('rejects a file that cannot be opened', async () => {
  const { outcome } = await startRead({}, { base64: () => Promise.reject(new Error('ENOENT')) });
  expect(await outcome).toEqual(new ReadError('readerFailed'));
});

it('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const { outcome } = await startRead({ signal: controller.signal });
  await act(async () => controller.abort());
  expect(await outcome).toEqual(new ReadError('cancelled'));
});

it('cancels a read when another starts', async () => {
  const { textReader, outcome } = await startRead();
  await act(async () => void textReader.read('file:///other.pdf'));
  expect(await outcome).toEqual(new ReadError('cancelled'));
  expect(isViewMounted()).toBe(true);
});

it('times out after an interval with no progress', async () => {
  const { outcome } = await startRead();
  await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS));
  expect(await outcome).toEqual(new ReadError('timeout'));
});

it('restarts the timeout on progress', async () => {
  await startRead();
  await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1));
  await getViewProps().onEvent({ type: 'progress', fraction: 0.1 });
  await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1));
  expect(isViewMounted()).toBe(true);
});

it('does not time out in the background', async () => {
  await startRead();
  changeAppState('background');
  await act(() => jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS));
  expect(isViewMounted()).toBe(true);
});

it('restarts the timeout on a return to the foreground', async () => {
  const { outcome } = await startRead();
  changeAppState('background');
  changeAppState('active');
  await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS));
  expect(await outcome).toEqual(new ReadError('timeout'));
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'rejects when the system kills the WebView (%s)',
  async (eventName) => {
    const { outcome } = await startRead();
    await act(async () => getViewProps().dom[eventName]());
    expect(await outcome).toEqual(new ReadError('readerFailed'));
  },
);
