import {posix} from 'node:path';
import type {Files, FileStore} from '@/shared/services/files';

/** An in-memory `FileStore`. `entries` maps each path to its base64 content; an imported file contains its source URI. */
export function createFakeFileStore(): FileStore & {entries: Map<string, string>} {
  const entries = new Map<string, string>();
  return {
    entries,
    readBase64: async path => entries.get(path) ?? null,
    writeBase64: async (path, base64) => void entries.set(path, base64),
    importFile: async (sourceUri, path) => void entries.set(path, btoa(sourceUri)),
    getUri: async path => `file:///${path}`,
    removeFile: async path => void entries.delete(path),
    listFiles: async directory =>
      [...entries]
        .filter(([path]) => posix.dirname(path) === directory)
        .map(([path, base64], index) => ({
          name: posix.basename(path),
          byteCount: atob(base64).length,
          modifiedAtMs: index,
        })),
  };
}

/** The field `image` of an upload holds the file's URI as text. */
export function createFakeFiles(): Files {
  return {
    documents: createFakeFileStore(),
    cache: createFakeFileStore(),
    async createImageForm(uri) {
      const form = new FormData();
      form.append('image', uri);
      return form;
    },
  };
}
