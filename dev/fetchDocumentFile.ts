import type { OpenDocumentFile } from '../src/services/textReader/documentFile';

/** expo-file-system has no browser version. `fetch` reads `blob:` there, and `file:` on a phone. */
export const fetchDocumentFile: OpenDocumentFile = async (uri) => {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return {
    size: bytes.length,
    base64: async () => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
  };
};
