import {useQuery} from '@tanstack/react-query';
import type {Pod} from '@domain/pod';
import {useApi} from '@/shared/api/useApi';
import {createJpegDataUri} from '@/shared/lib/createJpegDataUri';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import {useSyncEngine} from '@/shared/sync/useSync';

/** Prefers the file on this phone. `data` is null for a photo that is only on another phone. */
export function usePhotoUri(photoId: string, pod?: Pod) {
  const api = useApi();
  const {photoStore} = useSyncEngine();
  const isOnServer = pod !== undefined && !pod.pendingPhotoIds.includes(photoId);

  return useQuery({
    queryKey: ['podPhoto', photoId, isOnServer],
    staleTime: Infinity,
    async queryFn() {
      const localUri = await photoStore.findUri(photoId);
      if (localUri || !isOnServer) return localUri;
      const jpeg = await sendWithInactivityTimeout(options =>
        api.get('/pods/{podId}/photos/{photoId}', {
          ...options,
          path: {podId: pod.id, photoId},
          responseType: 'arraybuffer',
        }),
      );
      return createJpegDataUri(jpeg);
    },
  });
}
