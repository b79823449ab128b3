import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { CopyCache } from './documentFiles';

const PDF_DIRECTORY_NAME = 'DocumentPicker';
/** Where expo-image-picker, expo-document-picker and expo-image-manipulator write. */
const DIRECTORY_NAMES = ['ImagePicker', PDF_DIRECTORY_NAME, 'ImageManipulator'];

function ignoreFailure(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // The system may have purged the cache already. Otherwise the next launch tries again.
  }
}

export const deviceCopyCache: CopyCache = {
  async importPdf(uri) {
    const directory = new Directory(Paths.cache, PDF_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, 'document.pdf');
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },

  deleteCopy(uri) {
    ignoreFailure(() => new File(uri).delete());
  },

  deleteLeftovers(retainedUri) {
    // Holds the photo if the app was killed during `renderPhotoEdit`.
    void Image.clearDiskCache();
    for (const name of DIRECTORY_NAMES) {
      ignoreFailure(() => {
        for (const entry of new Directory(Paths.cache, name).list()) {
          if (!retainedUri?.endsWith(entry.name)) entry.delete();
        }
      });
    }
  },
};
