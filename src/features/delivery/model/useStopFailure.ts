import {useMutation} from '@tanstack/react-query';
import {z} from 'zod';
import {FAIL_REASONS, MAX_FAIL_NOTE_LENGTH} from '@domain/stop';
import {createRefinement, validateRequiredText} from '@domain/validation';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useValidatedForm} from '@/shared/forms/useValidatedForm';
import {useLeaveStop} from './useLeaveStop';
import type {StopContext} from './useRouteStop';

const failureSchema = z
  .object({reason: z.string().pipe(z.enum(FAIL_REASONS, 'reason_required')), note: z.string().trim()})
  .superRefine(
    createRefinement(({reason, note}) =>
      reason === 'other' || note !== '' ? validateRequiredText('note', note, MAX_FAIL_NOTE_LENGTH) : [],
    ),
  );

export function useStopFailure(context: StopContext) {
  const {recordStopEvent} = useRouteActions();
  const leaveStop = useLeaveStop();
  const {control, formState, handleSubmit} = useValidatedForm(failureSchema, {reason: '', note: ''});
  const {disableGuard} = useDiscardGuard(formState.dirtyFields.note === true);

  const saving = useMutation({
    async mutationFn(failure: z.output<typeof failureSchema>) {
      await recordStopEvent(context.route.id, context.stop.id, {type: 'failed', ...failure});
      disableGuard();
      leaveStop(context, 'failed');
    },
  });

  return {
    control,
    error: saving.error,
    isSaving: saving.isPending,
    submitFailure: () => void handleSubmit(failure => saving.mutate(failure))(),
  };
}
