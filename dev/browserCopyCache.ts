import type { CopyCache } from '../src/services/documentFiles/documentFiles';

/** In the browser preview, the pickers hand over blob URLs, which end with the page. */
export const browserCopyCache: CopyCache = {
  importPdf: async (uri) => uri,
  deleteCopy: (uri) => URL.revokeObjectURL(uri),
  deleteLeftovers: () => undefined,
};
