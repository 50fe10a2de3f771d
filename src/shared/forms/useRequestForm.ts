import {useMutation} from '@tanstack/react-query';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useValidatedForm} from './useValidatedForm';

export interface Submission {
  isSubmitting: boolean;
  error: Error | null;
  submitForm: () => void;
}

/** A validated form whose submission is one request. */
export function useRequestForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
  sendRequest: (output: NoInfer<Output>) => Promise<unknown>,
) {
  const {control, formState, handleSubmit, setFocus} = useValidatedForm(schema, defaultValues);
  const {mutate, isPending, error} = useMutation({mutationFn: sendRequest});

  /** `onSuccess` is not called if the form has been unmounted meanwhile. */
  function submitAndContinue(onSuccess?: () => void) {
    // The keyboard's Enter key stays active while the button is disabled.
    if (!isPending) void handleSubmit(output => mutate(output, {onSuccess}))();
  }

  return {
    control,
    setFocus,
    isDirty: formState.isDirty,
    isSubmitting: isPending,
    error,
    submitAndContinue,
    submitForm: () => submitAndContinue(),
  };
}
