import type {ReactNode} from 'react';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {HeaderProps} from '@/shared/ui/Header';
import {Screen} from '@/shared/ui/Screen';
import type {Submission} from './useRequestForm';

export interface FormScreenProps extends HeaderProps {
  form: Submission;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A screen whose footer submits `form` and shows why the request failed. */
export function FormScreen({form, submitLabel, isDestructive, ...screenProps}: FormScreenProps) {
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {form.error && <ErrorBanner error={form.error} />}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    />
  );
}
