import {useTranslation} from 'react-i18next';
import type {RouteStop} from '@domain/stop';
import {Banner} from '@/shared/ui/Banner';

/** Renders nothing for a stop that has not failed. */
export function StopFailureBanner({stop: {failReason, failNote}}: {stop: RouteStop}) {
  const {t} = useTranslation();
  if (!failReason) return null;
  const reason = t(`stop.failReasons.${failReason}`);
  return failNote ? (
    <Banner tone="danger" title={reason} message={failNote} />
  ) : (
    <Banner tone="danger" message={reason} />
  );
}
