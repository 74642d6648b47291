/** The documents directory moves between app updates, so persist relative paths, never URIs. */
export interface FileStore {
  /** Copies `sourceUri` to `relativePath` in the documents directory, creating its parents. */
  copyToDocuments: (sourceUri: string, relativePath: string) => Promise<void>;
  /** Saves `url` at `relativePath`, creating its parents. Rejects unless the status is 200. */
  downloadToDocuments: (url: string, relativePath: string) => Promise<void>;
  getDocumentUri: (relativePath: string) => string;
  /** Deletes a file or directory under the documents directory, if it exists. */
  deleteDocument: (relativePath: string) => Promise<void>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Sends the file as the body of a PUT request. Rejects unless the status is 2xx. */
  upload: (uri: string, url: string, headers: Record<string, string>) => Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** Null when the document's provider does not report it. */
  sizeBytes: number | null;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile: (file: SharedFile) => Promise<void>;
}
