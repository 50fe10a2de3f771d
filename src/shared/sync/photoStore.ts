import {v4 as generateUuid} from 'uuid';
import {ApiError, throwStorageError} from '@/shared/api/apiError';
import type {ApiClient} from '@/shared/api/client';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import type {Files} from '@/shared/services/files';

const FILE_EXTENSION = '.jpg';

/** The POD photos of one member that the server does not hold yet. */
export interface PhotoStore {
  /** Moves a temporary file into the store, and returns the ID of the photo. */
  importPhoto(sourceUri: string): Promise<string>;
  /** Returns the photos that were imported before this store was created. */
  listEarlierPhotoIds(): Promise<string[]>;
  findUri(photoId: string): Promise<string | null>;
  uploadPhoto(podId: string, photoId: string): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
}

interface PhotoStoreOptions {
  files: Files;
  /** Relative to `files.documents`. */
  directory: string;
  getApi: () => ApiClient;
}

export function createPhotoStore({files, directory, getApi}: PhotoStoreOptions): PhotoStore {
  const importedIds = new Set<string>();
  const getPath = (photoId: string) => `${directory}/${photoId}${FILE_EXTENSION}`;

  async function listPhotoIds(): Promise<string[]> {
    return (await files.documents.listFiles(directory))
      .filter(({name}) => name.endsWith(FILE_EXTENSION))
      .map(({name}) => name.slice(0, -FILE_EXTENSION.length));
  }

  async function findUri(photoId: string): Promise<string | null> {
    return (await listPhotoIds()).includes(photoId) ? files.documents.getUri(getPath(photoId)) : null;
  }

  return {
    findUri,
    listEarlierPhotoIds: async () => (await listPhotoIds()).filter(photoId => !importedIds.has(photoId)),
    removePhoto: photoId => files.documents.removeFile(getPath(photoId)),

    async importPhoto(sourceUri) {
      const photoId = generateUuid();
      importedIds.add(photoId);
      await files.documents.importFile(sourceUri, getPath(photoId)).catch(throwStorageError);
      return photoId;
    },

    async uploadPhoto(podId, photoId) {
      // React Native reports a missing file as a network error, which would be retried without end.
      const uri = await findUri(photoId);
      if (!uri)
        throw new ApiError({code: 'photo_missing', message: `${getPath(photoId)} does not exist`}, null);
      const body = await files.createImageForm(uri);
      await sendWithInactivityTimeout(options =>
        getApi().put('/pods/{podId}/photos/{photoId}', {...options, path: {podId, photoId}, body}),
      );
    },
  };
}
