import { EMPTY_DOCUMENT, parseDocumentLines, type Reading } from '../../documents';
import { MAX_IMAGE_PIXELS } from '../textReader/limits';
import {
  ReadError,
  type ReadErrorCode,
  type ReadOptions,
  type TextReader,
} from '../textReader/textReader';
import { PickError, type DocumentFiles, type Photo } from './documentFiles';
import type { PhotoEdit } from './photoGeometry';

export type PickedFile =
  { source: 'pdf'; uri: string } | { source: 'photo'; photo: Photo; edit: PhotoEdit };

export type ReadFailure = Exclude<ReadErrorCode, 'cancelled'> | 'noValues' | 'corruptPhoto';

/** After a failure the document has no lines, and its values are typed. */
export interface ReadOutcome extends Reading {
  failure?: ReadFailure;
}

interface ReadServices {
  documentFiles: DocumentFiles;
  textReader: TextReader;
}

async function prepareFile(file: PickedFile, documentFiles: DocumentFiles): Promise<string> {
  if (file.source === 'pdf') return file.uri;
  const { photo, edit } = file;
  // Checked before the edit, which would have to decode the photo.
  if (photo.width * photo.height > MAX_IMAGE_PIXELS) throw new ReadError('imageTooLarge');
  return documentFiles.editPhoto(photo, edit);
}

function getFailure(error: unknown): ReadFailure {
  if (error instanceof PickError) return 'corruptPhoto';
  return error instanceof ReadError && error.code !== 'cancelled' ? error.code : 'readerFailed';
}

/** Reads and parses `file`, then deletes its cached copies. It never rejects. */
export async function readPickedFile(
  file: PickedFile,
  { documentFiles, textReader }: ReadServices,
  options: ReadOptions,
): Promise<ReadOutcome> {
  try {
    const uri = await prepareFile(file, documentFiles);
    const document = parseDocumentLines(await textReader.read(uri, options));
    if (document.lines.some(({ value }) => value !== null))
      return { source: file.source, document };
    const { contract } = document;
    return { source: 'manual', document: { ...EMPTY_DOCUMENT, contract }, failure: 'noValues' };
  } catch (error) {
    return { source: 'manual', document: EMPTY_DOCUMENT, failure: getFailure(error) };
  } finally {
    documentFiles.deleteCopies();
  }
}
