import type { ComponentType, JSX } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { OpenDocumentFile } from './documentFile';
import { MAX_FILE_BYTES } from './limits';
import ReaderView from './ReaderView';
import { type ReadSession, startReadSession } from './readSession';
import { ReadError, type TextReader } from './textReader';

async function readBase64(openFile: OpenDocumentFile, uri: string): Promise<string> {
  try {
    const file = await openFile(uri);
    if (file.size > MAX_FILE_BYTES) throw new ReadError('fileTooLarge');
    return await file.base64();
  } catch (error) {
    throw error instanceof ReadError ? error : new ReadError('readerFailed');
  }
}

/**
 * Creates the on-device reader. `TextReaderHost` must be mounted once; it renders a WebView only
 * while a read is pending. Starting a read cancels the previous one.
 */
export function createTextReader(openFile: OpenDocumentFile): {
  textReader: TextReader;
  TextReaderHost: ComponentType;
} {
  const useActiveRead = create<{ session?: ReadSession; readCount: number }>(() => ({
    readCount: 0,
  }));

  const read: TextReader['read'] = async (uri, options = {}) => {
    const base64 = await readBase64(openFile, uri);
    if (options.signal?.aborted) throw new ReadError('cancelled');
    const previous = useActiveRead.getState();
    previous.session?.fail('cancelled');
    const session = startReadSession(base64, options);
    useActiveRead.setState({ session, readCount: previous.readCount + 1 });
    // The system suspends the WebView in the background, as when the screen locks during a read.
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setSuspended(appState !== 'active'),
    );
    return session.result.finally(() => {
      subscription.remove();
      if (useActiveRead.getState().session === session)
        useActiveRead.setState({ session: undefined });
    });
  };

  function TextReaderHost(): JSX.Element | null {
    const { session, readCount } = useActiveRead();
    if (!session) return null;
    // By default Expo reloads a WebView that the system has killed, and the read would start over.
    const failRead = (): void => session.fail('readerFailed');
    return (
      <View style={styles.host} aria-hidden>
        <ReaderView
          key={readCount}
          readChunk={session.readChunk}
          onEvent={session.handleEvent}
          dom={{ onContentProcessDidTerminate: failRead, onRenderProcessGone: failRead }}
        />
      </View>
    );
  }

  return { textReader: { read }, TextReaderHost };
}

const styles = StyleSheet.create({
  // The view stays on screen, because the system throttles or suspends a detached WebView.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
