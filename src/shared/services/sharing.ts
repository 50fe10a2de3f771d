/** The directory of `files.cache` that holds the file that was shared last. */
export const SHARED_DIRECTORY = 'shared';

export interface SharedFile {
  /** With its extension, and without path separators. */
  fileName: string;
  mediaType: string;
  base64: string;
}

export interface RemoteFile extends Omit<SharedFile, 'base64'> {
  url: string;
  headers: Record<string, string>;
}

export interface Download {
  status: number;
  shareDownload: () => Promise<void>;
}

/** Sharing opens the system's share sheet, and also resolves when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Streams a response of any size to storage. Rejects if the transfer fails. */
  downloadFile(
    file: RemoteFile,
    options: {signal: AbortSignal; onDownloadProgress: () => void},
  ): Promise<Download>;
}
