import type {ApiClient} from '@/shared/api/client';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import type {RequestInput} from '@/shared/api/types';

/** Calls `onText` with all text received so far. The last chunk can miss it, so use the resolved text. */
export function requestAnswer(
  api: ApiClient,
  body: RequestInput<'post', '/chat'>['body'],
  onText: (text: string) => void,
  cancelSignal: AbortSignal,
): Promise<string> {
  // With responseType 'text', axios would leave the JSON body of a refusal unparsed.
  return sendWithInactivityTimeout(
    options =>
      api.post('/chat', {
        ...options,
        body,
        onDownloadProgress(progress) {
          options.onDownloadProgress();
          const {target} = progress.event as {target: XMLHttpRequest};
          if (target.status === 200) onText(target.responseText);
        },
      }),
    cancelSignal,
  );
}
