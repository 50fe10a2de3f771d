import {useMutation} from '@tanstack/react-query';
import {useSession} from '@/entities/user/model/useSession';
import {ApiError} from '@/shared/api/apiError';
import {createRequestHeaders} from '@/shared/api/client';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import type {PathFor} from '@/shared/api/types';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';

const EXPORT_PATH: PathFor<'get'> = '/team/export';

function throwConnectionError(error: unknown): never {
  throw new ApiError(
    {code: 'needs_connection', message: `GET ${EXPORT_PATH} failed: ${String(error)}`},
    null,
  );
}

/** Bypasses the API client, which would hold an archive of several gigabytes in memory. */
export function useTeamExport() {
  const {apiUrl, clock, sharing} = useServices();
  const {session} = useSession();
  const {showError} = useToast();

  async function shareArchive() {
    const file = {
      url: apiUrl + EXPORT_PATH,
      headers: createRequestHeaders({token: session?.token, teamId: session?.team?.id}),
      fileName: `gabarit-${clock.getNow().toISOString().slice(0, 10)}.zip`,
      mediaType: 'application/zip',
    };
    const {status, shareDownload} = await sendWithInactivityTimeout(options =>
      sharing.downloadFile(file, options),
    ).catch(throwConnectionError);
    if (status !== 200)
      throw new ApiError(
        {code: 'service_unavailable', message: `GET ${EXPORT_PATH} returned status ${status}`},
        status,
      );
    await shareDownload();
  }

  const {mutate, isPending} = useMutation({mutationFn: shareArchive, onError: showError});
  return {isExporting: isPending, exportTeam: () => mutate()};
}
