import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useDiscardGuard} from './useDiscardGuard';
import {useRequestForm} from './useRequestForm';

/** A `useRequestForm` that closes its screen after saving, and asks before discarding changes. */
export function useEditorForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
  saveValues: (output: NoInfer<Output>) => Promise<unknown>,
) {
  const navigation = useAppNavigation();
  const form = useRequestForm<Values, Output>(schema, defaultValues, saveValues);
  const {disableGuard} = useDiscardGuard(form.isDirty);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  return {...form, submitForm: () => form.submitAndContinue(closeEditor)};
}
