import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {byteLength, fromByteArray} from 'base64-js';
import type {Files, FileStore} from '@/shared/services/files';

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
  csv: 'text/csv',
};

/** Stores each file in IndexedDB, with its path as the key and without a modification time. */
function createFileStore(databaseName: string): FileStore {
  const storage = createAsyncStorage(databaseName);
  return {
    readBase64: path => storage.getItem(path),
    writeBase64: (path, base64) => storage.setItem(path, base64),
    removeFile: path => storage.removeItem(path),

    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await storage.setItem(path, fromByteArray(new Uint8Array(await response.arrayBuffer())));
    },

    async getUri(path) {
      const mediaType = MEDIA_TYPES[path.slice(path.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
      return `data:${mediaType};base64,${(await storage.getItem(path)) ?? ''}`;
    },

    async listFiles(directory) {
      const paths = (await storage.getAllKeys()).filter(
        path => path.slice(0, path.lastIndexOf('/')) === directory,
      );
      return Object.entries(await storage.getMany(paths)).map(([path, base64]) => ({
        name: path.slice(directory.length + 1),
        byteCount: byteLength(base64 ?? ''),
        modifiedAtMs: 0,
      }));
    },
  };
}

export const files: Files = {
  documents: createFileStore('gabarit-documents'),
  cache: createFileStore('gabarit-cache'),

  async createImageForm(uri) {
    const form = new FormData();
    form.append('image', await (await fetch(uri)).blob());
    return form;
  },
};
