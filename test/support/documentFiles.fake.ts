import type { DocumentFiles, Photo } from '../../src/services/documentFiles/documentFiles';

export const A4_PHOTO: Photo = { uri: 'file:///cache/photo.jpg', width: 2100, height: 2970 };

/** Pickers that always pick. Each call is a Jest mock. */
export function createFakeDocumentFiles(overrides: Partial<DocumentFiles> = {}): DocumentFiles {
  return {
    takePhoto: jest.fn(async () => A4_PHOTO),
    choosePhoto: jest.fn(async () => A4_PHOTO),
    choosePdf: jest.fn(async () => 'file:///cache/document.pdf'),
    editPhoto: jest.fn(async () => 'file:///cache/edited.jpg'),
    deleteCopies: jest.fn(),
    recoverPhoto: jest.fn(async () => null),
    ...overrides,
  };
}
