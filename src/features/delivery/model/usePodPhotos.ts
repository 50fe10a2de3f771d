import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSyncEngine} from '@/shared/sync/useSync';

/** Holds the photos of a capture. Their files are deleted on unmount, unless a POD refers to them. */
export function usePodPhotos(onChange: (photoIds: string[]) => void) {
  const {photoStore} = useSyncEngine();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const isReferencedRef = useRef(false);

  const deleteFiles = (ids: string[]) => void Promise.allSettled(ids.map(id => photoStore.removePhoto(id)));
  const deleteUnreferencedFiles = useEffectEvent(() => deleteFiles(isReferencedRef.current ? [] : photoIds));
  useEffect(() => () => deleteUnreferencedFiles(), []);

  function updatePhotoIds(ids: string[]): void {
    setPhotoIds(ids);
    onChange(ids);
  }

  return {
    photoIds,
    addPhoto: async (uri: string) => updatePhotoIds([...photoIds, await photoStore.importPhoto(uri)]),
    removePhoto: (photoId: string) => {
      if (isReferencedRef.current) return;
      updatePhotoIds(photoIds.filter(id => id !== photoId));
      deleteFiles([photoId]);
    },
    /** Protects the files from the start of the write, because the screen can close while it runs. */
    keepPhotos: async (writePod: () => Promise<void>) => {
      isReferencedRef.current = true;
      await writePod().catch((error: unknown) => {
        isReferencedRef.current = false;
        throw error;
      });
    },
  };
}

export type PodPhotos = ReturnType<typeof usePodPhotos>;
