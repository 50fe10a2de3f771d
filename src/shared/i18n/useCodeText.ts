import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

/** Returns a function that translates `<section>.<code>`, or `<section>.unknown` for an unlisted code. */
export function useCodeText(section: 'errors' | 'validation') {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  return useCallback(
    (code: string, params: Record<string, unknown> = {}): string => {
      const entries = Object.entries(params).map(
        ([name, value]) => [name, typeof value === 'number' ? formatNumber(value, 3) : value] as const,
      );
      return t(`${section}.${code}`, {
        replace: Object.fromEntries(entries),
        defaultValue: t(`${section}.unknown`),
      });
    },
    [formatNumber, section, t],
  );
}
