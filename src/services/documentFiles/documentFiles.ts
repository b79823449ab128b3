import type { PhotoEdit, Size } from './photoGeometry';

export type PickErrorCode =
  /** The system will ask for the permission again. */
  | 'cameraDenied'
  /** The permission can only be granted in Settings. */
  | 'cameraBlocked'
  | 'cameraUnavailable'
  | 'pickerFailed'
  | 'corruptPhoto';

export class PickError extends Error {
  constructor(readonly code: PickErrorCode) {
    super(`DocumentFiles failed with code "${code}"`);
    this.name = 'PickError';
  }
}

/** The size is in pixels, upright. */
export interface Photo extends Size {
  uri: string;
  mimeType?: string;
}

/** The pickers resolve with null when the user cancels, and reject with a `PickError`. */
export interface DocumentFiles {
  takePhoto(): Promise<Photo | null>;
  choosePhoto(): Promise<Photo | null>;
  /** Resolves with the URI of the file. */
  choosePdf(): Promise<string | null>;
  /** Resolves with the URI of a JPEG or PNG file that holds `photo` with `edit` applied. */
  editPhoto(photo: Photo, edit: PhotoEdit): Promise<string>;
  /** Deletes every copy that the other calls made. */
  deleteCopies(): void;
  /**
   * Called once per launch. Resolves with the photo that was being taken when Android killed the
   * app, if any, and deletes every other copy that earlier launches left.
   */
  recoverPhoto(): Promise<Photo | null>;
}

/** Where the pickers and the image manipulator write their copies. No deletion throws. */
export interface CopyCache {
  /** Moves a PDF from outside the cache into it, and resolves with its new URI. */
  importPdf(uri: string): Promise<string>;
  deleteCopy(uri: string): void;
  deleteLeftovers(retainedUri?: string): void;
}
