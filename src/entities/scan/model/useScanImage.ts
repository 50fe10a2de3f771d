import {useQuery} from '@tanstack/react-query';
import {useApi} from '@/shared/api/useApi';
import {createJpegDataUri} from '@/shared/lib/createJpegDataUri';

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
      return createJpegDataUri(jpeg);
    },
  });
}
