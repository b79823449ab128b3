/** The part of expo-file-system's `File` that the reader needs. */
export interface DocumentFile {
  /** In bytes. */
  size: number;
  base64(): Promise<string>;
}

export type OpenDocumentFile = (uri: string) => DocumentFile | Promise<DocumentFile>;
