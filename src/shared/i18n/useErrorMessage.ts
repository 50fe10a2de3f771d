import {useCallback} from 'react';
import {ApiError} from '@/shared/api/apiError';
import {useCodeText} from './useCodeText';

/** Returns a function that words any error for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const getErrorText = useCodeText('errors');
  return useCallback(
    error => (error instanceof ApiError ? getErrorText(error.code, error.details) : getErrorText('unknown')),
    [getErrorText],
  );
}
