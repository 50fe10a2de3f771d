import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {sendWithInactivityTimeout} from '@/shared/api/inactivityTimeout';
import {useApi} from '@/shared/api/useApi';
import {useServices} from '@/shared/services/services';

/** Sends one photo at a time. Resetting or unmounting aborts the request, which ends the server's work too. */
export function useScanUpload() {
  const api = useApi();
  const {files} = useServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadPhoto(photoUri: string) {
    const controller = new AbortController();
    controllerRef.current = controller;
    setUploadedFraction(0);
    const body = await files.createImageForm(photoUri);
    return sendWithInactivityTimeout(
      options =>
        api.post('/scans', {
          ...options,
          body,
          onUploadProgress({progress = 0}) {
            options.onUploadProgress();
            setUploadedFraction(progress);
          },
        }),
      controller.signal,
    );
  }
  const upload = useMutation({mutationFn: uploadPhoto});

  function resetUpload() {
    controllerRef.current?.abort();
    upload.reset();
  }

  return {upload, uploadedFraction, resetUpload};
}
