import {toNestErrors} from '@hookform/resolvers';
import {useForm, type DefaultValues, type FieldError, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useCodeText} from '@/shared/i18n/useCodeText';

/** `useForm` for a zod schema whose issue messages are keys of `validation`. Field errors are translated text. */
export function useValidatedForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
) {
  const getValidationText = useCodeText('validation');

  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // zodResolver discards the params of an issue, which the messages interpolate.
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) return {values: result.data, errors: {}};

      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const params = issue.code === 'custom' ? issue.params : undefined;
        errors[issue.path.join('.')] ??= {
          type: issue.code,
          message: getValidationText(issue.message, params),
        };
      }
      return {values: {}, errors: toNestErrors(errors, options)};
    },
  });
}
