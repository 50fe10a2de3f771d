export interface FileEntry {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** The files under one root directory. Paths are relative to it, because iOS moves it when the app is updated. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readBase64(path: string): Promise<string | null>;
  /** Creates missing directories. The file appears complete or not at all. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Moves a temporary file, such as a photo from the camera, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for display, upload or sharing. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Resolves to an empty list when the directory does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Ignores a file that does not exist. */
  removeFile(path: string): Promise<void>;
}

export async function emptyDirectory(store: FileStore, directory: string): Promise<void> {
  for (const {name} of await store.listFiles(directory)) await store.removeFile(`${directory}/${name}`);
}

export interface Files {
  documents: FileStore;
  /** The operating system can delete these files when storage is low. */
  cache: FileStore;
  /** Returns a multipart body whose field `image` holds the file at `uri`. */
  createImageForm(uri: string): Promise<FormData>;
}
