import {useMutation} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import type {Pod} from '@domain/pod';
import {DAY_MS, formatInstant} from '@domain/time';
import {getLocalDayIndex} from '@domain/timeZone';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import {useApi} from '@/shared/api/useApi';
import {useLocale} from '@/shared/i18n/useLocale';
import {useServices} from '@/shared/services/services';

// A file name has at most 255 bytes.
const MAX_NAME_LENGTH = 50;

function getPdfFileName({consignment, capturedAt}: Pod): string {
  const words = consignment.customer.slice(0, MAX_NAME_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  const dayIndex = getLocalDayIndex(Date.parse(capturedAt), consignment.timeZone);
  const localDate = formatInstant(dayIndex * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
  return `${['POD', localDate, ...words].join('-')}.pdf`;
}

export function useSharePod(pod: Pod) {
  const api = useApi();
  const locale = useLocale();
  const {sharing} = useServices();

  return useMutation({
    async mutationFn() {
      const pdf = await sendWithInactivityTimeout(options =>
        api.get('/pods/{podId}/pdf', {
          ...options,
          path: {podId: pod.id},
          query: {locale},
          responseType: 'arraybuffer',
        }),
      );
      const base64 = fromByteArray(new Uint8Array(pdf));
      await sharing.shareFile({fileName: getPdfFileName(pod), mediaType: 'application/pdf', base64});
    },
  });
}
