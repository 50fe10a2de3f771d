import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import type {Order} from '@domain/order';
import {createConsignment, validatePodEvidence, type PodEvidence} from '@domain/pod';
import {createRefinement} from '@domain/validation';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useValidatedForm} from '@/shared/forms/useValidatedForm';
import {useSyncEngine} from '@/shared/sync/useSync';
import {useLeaveStop} from './useLeaveStop';
import {usePodLocation} from './usePodLocation';
import {usePodPhotos} from './usePodPhotos';
import type {StopContext} from './useRouteStop';

const evidenceSchema = z
  .object({
    signerName: z.string().trim(),
    signaturePath: z.string().nullable(),
    photoIds: z.array(z.string()),
    remarks: z.string().trim(),
  })
  .superRefine(createRefinement(validatePodEvidence));

const NO_EVIDENCE: PodEvidence = {signerName: '', signaturePath: null, photoIds: [], remarks: ''};

export function usePodCapture(context: StopContext, order: Order) {
  const {route, stop, checklist} = context;
  const {enqueue} = useSyncEngine();
  const leaveStop = useLeaveStop();
  const [podId] = useState(() => generateUuid());
  const locationState = usePodLocation();
  const {control, formState, handleSubmit, setValue, trigger} = useValidatedForm(evidenceSchema, NO_EVIDENCE);
  const {errors, isDirty, isSubmitted} = formState;
  const {disableGuard} = useDiscardGuard(isDirty);

  /** The signature and the photos decide each other's errors, so a change validates the whole form again. */
  function updateEvidence(name: 'signaturePath' | 'photoIds', value: PodEvidence[typeof name]): void {
    setValue(name, value, {shouldDirty: true});
    if (isSubmitted) void trigger();
  }

  const photos = usePodPhotos(photoIds => updateEvidence('photoIds', photoIds));

  const saving = useMutation({
    async mutationFn(evidence: PodEvidence) {
      const fields = {
        ...evidence,
        location: locationState.location,
        consignment: createConsignment(order, stop, checklist),
      };
      await photos.keepPhotos(() =>
        enqueue([{type: 'recordPod', routeId: route.id, stopId: stop.id, podId, fields}]),
      );
      disableGuard();
      leaveStop(context, 'delivered');
    },
  });

  return {
    control,
    photos,
    locationState,
    proofError: errors.signaturePath?.message,
    saveError: saving.error,
    isSaving: saving.isPending,
    setSignaturePath: (path: string | null) => updateEvidence('signaturePath', path),
    submitPod: () => void handleSubmit(evidence => saving.mutate(evidence))(),
  };
}
