import {useQuery} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {useApi} from '@/shared/api/useApi';

/** Downloads the photo of a scan as a data URI. */
export function useScanImage(scanId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['scanImage', scanId],
    async queryFn({signal}) {
      const jpeg = await api.get('/scans/{scanId}/image', {
        path: {scanId},
        responseType: 'arraybuffer',
        signal,
      });
      return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;
    },
  });
}
