export interface SharedFile {
  /** With its extension, and without path separators. */
  fileName: string;
  mediaType: string;
  base64: string;
}

/** Both methods open the system's share sheet, and also resolve when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
