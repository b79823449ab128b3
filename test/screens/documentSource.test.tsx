import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  PickError,
  type Photo,
  type PickErrorCode,
} from '../../src/services/documentFiles/documentFiles';
import { ReadError, type ReadOptions } from '../../src/services/textReader/textReader';
import { pressButton } from '../support/actions';
import { calculateTermination } from '../support/calculators';
import { openDocumentCheck, readPdf } from '../support/documentCheck';
import { A4_PHOTO, createFakeDocumentFiles } from '../support/documentFiles.fake';
import { renderApp, renderProApp } from '../support/renderApp';
import { createFakeTextReader } from '../support/textReader.fake';

const SOURCE_TITLE = 'Onde está o seu termo?';

async function takePhotoThatFails(code: PickErrorCode) {
  const takePhoto = () => Promise.reject(new PickError(code));
  await openDocumentCheck({ documentFiles: createFakeDocumentFiles({ takePhoto }) });
  await pressButton(/^Tirar foto/);
}

/** Opens a PDF with a reader that never finishes, and returns the options that it received. */
async function startEndlessRead() {
  const read = jest.fn((_uri: string, _options?: ReadOptions) => new Promise<string[]>(() => {}));
  await openDocumentCheck({ textReader: { read } });
  await pressButton(/^Abrir PDF/);
  return read.mock.calls[0]?.[1];
}

describe('a free user gets the Pro screen', () => {
  test('from a termination result', async () => {
    await renderApp();
    await calculateTermination();
    await pressButton('Conferir documento da empresa');
    expect(await screen.findByRole('button', { name: /^Restaurar/ })).toBeOnTheScreen();
    expect(screen.queryByText(SOURCE_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  test("from Home's card", async () => {
    await renderApp();
    await pressButton(/^Recebeu o termo de rescisão/);
    expect(await screen.findByRole('button', { name: /^Restaurar/ })).toBeOnTheScreen();
    expect(screen.queryByText(SOURCE_TITLE, { includeHiddenElements: true })).toBeNull();
  });
});

describe('picking', () => {
  test('acceptance check 11: a denied camera is explained, with "Abrir PDF" on offer', async () => {
    await takePhotoThatFails('cameraDenied');
    expect(screen.getByText('Sem permissão para usar a câmera')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Abrir PDF/ })).toBeEnabled();
  });

  test('a camera that the system no longer asks about leads to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await takePhotoThatFails('cameraBlocked');
    await pressButton('Abrir ajustes');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test.each<[PickErrorCode, string]>([
    ['cameraUnavailable', 'A câmera não abriu'],
    ['pickerFailed', 'Não foi possível pegar o arquivo'],
    ['corruptPhoto', 'Não foi possível abrir a foto'],
  ])('%s has its own message', async (code, title) => {
    await takePhotoThatFails(code);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a cancelled picker changes nothing', async () => {
    await openDocumentCheck({
      documentFiles: createFakeDocumentFiles({ choosePdf: async () => null }),
    });
    await pressButton(/^Abrir PDF/);
    expect(screen.getByText(SOURCE_TITLE)).toBeOnTheScreen();
  });

  test('a photo taken while Android killed the app opens in the crop', async () => {
    let deliverPhoto = (_photo: Photo) => {};
    const recoverPhoto = () => new Promise<Photo>((resolve) => (deliverPhoto = resolve));
    await renderProApp({ documentFiles: createFakeDocumentFiles({ recoverPhoto }) });
    await act(async () => deliverPhoto(A4_PHOTO));
    expect(await screen.findByText('Ajuste a foto')).toBeOnTheScreen();
  });
});

describe('the crop', () => {
  test('hands its rotation and its corners to the edit', async () => {
    const documentFiles = createFakeDocumentFiles();
    await openDocumentCheck({ documentFiles });
    await pressButton(/^Escolher da galeria/);
    await pressButton('Girar');
    await fireEventAsync(
      screen.getByLabelText('Canto de cima, à esquerda'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'decrement' },
      },
    );
    await pressButton('Ler foto');
    expect(documentFiles.editPhoto).toHaveBeenCalledWith(A4_PHOTO, {
      quarterTurns: 1,
      crop: { left: 0.05, top: 0.05, right: 1, bottom: 1 },
    });
  });

  test('deletes the photo when it is abandoned', async () => {
    const documentFiles = createFakeDocumentFiles();
    await openDocumentCheck({ documentFiles });
    await pressButton(/^Tirar foto/);
    jest.mocked(documentFiles.deleteCopies).mockClear();
    await pressButton('Voltar');
    expect(documentFiles.deleteCopies).toHaveBeenCalled();
  });
});

describe('reading', () => {
  test('shows its progress', async () => {
    const options = await startEndlessRead();
    await act(async () => options?.onProgress?.(0.4));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('can be cancelled', async () => {
    const options = await startEndlessRead();
    await pressButton('Cancelar');
    expect(options?.signal?.aborted).toBe(true);
    expect(screen.getByText(SOURCE_TITLE)).toBeOnTheScreen();
  });

  test('deletes the cached copy when it ends', async () => {
    let hasCopy = false;
    const documentFiles = createFakeDocumentFiles({
      async choosePdf() {
        hasCopy = true;
        return 'file:///cache/document.pdf';
      },
      deleteCopies() {
        hasCopy = false;
      },
    });
    await readPdf(undefined, { documentFiles });
    expect(hasCopy).toBe(false);
  });

  test.each<[string, string[] | Error]>([
    ['Nenhum valor lido', []],
    ['O PDF tem senha', new ReadError('passwordProtected')],
    ['O arquivo está danificado', new ReadError('corruptFile')],
    ['O arquivo não é um PDF nem uma foto', new ReadError('unsupportedFile')],
    ['O arquivo tem mais de 25 MB', new ReadError('fileTooLarge')],
    ['O PDF tem mais de 20 páginas', new ReadError('tooManyPages')],
    ['A leitura demorou demais', new ReadError('timeout')],
    ['Não foi possível ler o documento', new Error('The WebView was killed.')],
  ])('says "%s" over a table open for typing', async (title, outcome) => {
    await openDocumentCheck({ textReader: createFakeTextReader(outcome) });
    await pressButton(/^Abrir PDF/);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Adicionar linha' })).toBeEnabled();
  });

  test('refuses a photo over 110 megapixels without decoding it', async () => {
    const documentFiles = createFakeDocumentFiles({
      takePhoto: async () => ({ ...A4_PHOTO, width: 12_000, height: 10_000 }),
    });
    await openDocumentCheck({ documentFiles });
    await pressButton(/^Tirar foto/);
    await pressButton('Ler foto');
    expect(await screen.findByText('A foto tem mais de 110 megapixels')).toBeOnTheScreen();
    expect(documentFiles.editPhoto).not.toHaveBeenCalled();
  });

  test('offers another file after a failure', async () => {
    await openDocumentCheck({ textReader: createFakeTextReader([]) });
    await pressButton(/^Abrir PDF/);
    await pressButton('Usar outra foto ou PDF');
    expect(screen.getByText(SOURCE_TITLE)).toBeOnTheScreen();
  });
});
