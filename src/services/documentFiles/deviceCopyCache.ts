import { Directory, File, Paths } from 'expo-file-system';

import type { CopyCache } from './documentFiles';

/** Where expo-image-picker, expo-document-picker and expo-image-manipulator write. */
const DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

function ignoreFailure(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // The system may have purged the cache already. Otherwise the next launch tries again.
  }
}

export const deviceCopyCache: CopyCache = {
  deleteCopy(uri) {
    ignoreFailure(() => new File(uri).delete());
  },

  deleteLeftovers(retainedUri) {
    for (const name of DIRECTORY_NAMES) {
      ignoreFailure(() => {
        for (const entry of new Directory(Paths.cache, name).list()) {
          if (!retainedUri?.endsWith(entry.name)) entry.delete();
        }
      });
    }
  },
};
