import {v4 as generateId} from 'uuid';
import {ApiError, throwStorageError} from '@/shared/api/apiError';
import type {ApiClient} from '@/shared/api/client';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import type {Files} from '@/shared/services/files';

/** The POD photos of one member that the server does not hold yet. */
export interface PhotoStore {
  /** Moves a temporary file into the store, and returns the ID of the photo. */
  importPhoto(sourceUri: string): Promise<string>;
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
  const getFileName = (photoId: string) => `${photoId}.jpg`;
  const getPath = (photoId: string) => `${directory}/${getFileName(photoId)}`;

  async function findUri(photoId: string): Promise<string | null> {
    const entries = await files.documents.listFiles(directory);
    return entries.some(({name}) => name === getFileName(photoId))
      ? files.documents.getUri(getPath(photoId))
      : null;
  }

  return {
    findUri,
    removePhoto: photoId => files.documents.removeFile(getPath(photoId)),

    async importPhoto(sourceUri) {
      const photoId = generateId();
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
