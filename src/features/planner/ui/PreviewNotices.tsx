import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {getLatenessMin} from '@domain/schedule';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {DirectionsNotices} from '@/entities/route/ui/DirectionsNotices';
import {ApiError, hasErrorCode} from '@/shared/api/apiError';
import {joinParts} from '@/shared/i18n/joinParts';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Banner} from '@/shared/ui/Banner';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {RoutePlanner} from '../model/useRoutePlanner';
import {OptimizationBanner} from './OptimizationBanner';

const COLLAPSED_CONFLICT_COUNT = 3;

function WindowConflicts({stops}: {stops: RouteStop[]}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const fullList = useDisclosure();

  const conflicts = stops.flatMap((stop, index) => {
    const latenessMin = stop.eta && stop.status === 'pending' ? getLatenessMin(stop.eta, stop) : 0;
    return latenessMin > 0
      ? [t('planner.lateStop', {number: index + 1, duration: formatDuration(latenessMin)})]
      : [];
  });
  if (conflicts.length === 0) return null;

  const isCollapsed = !fullList.isOpen && conflicts.length > COLLAPSED_CONFLICT_COUNT;
  return (
    <Banner
      tone="danger"
      icon={ClockAlert}
      message={(isCollapsed ? conflicts.slice(0, COLLAPSED_CONFLICT_COUNT) : conflicts).join('\n')}
      action={isCollapsed ? {label: t('common.showMore'), onPress: fullList.open} : undefined}
    />
  );
}

function PreviewError({planner: {draft, preview}}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {error, retry} = preview;

  // A null stopId refers to the start.
  const stopId = error instanceof ApiError ? error.details.stopId : undefined;
  if (stopId !== undefined) {
    const index = draft.stops.findIndex(stop => stop.id === stopId);
    const position = t('planner.stop.position', {number: index + 1, total: draft.stops.length});
    const title = index === -1 ? t('route.start') : joinParts(position, draft.stops[index]?.name);
    return <Banner tone="danger" title={title} message={getErrorMessage(error)} />;
  }
  if (!hasErrorCode(error, 'needs_connection')) return <ErrorBanner error={error} onRetry={retry} />;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('errors.needs_connection')}
      message={t('planner.offline')}
      action={{label: t('common.retry'), onPress: retry}}
    />
  );
}

/** Reports what the server's calculation has found. */
export function PreviewNotices({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {plan, stops, error, isStale} = planner.preview;
  const {result, isSlow, undoOptimization} = planner.optimization;
  const openStops = stops.filter(isStopOpen);
  return (
    <>
      {error && <PreviewError planner={planner} />}
      {isSlow && <Banner tone="brand" icon={Hourglass} message={t('errors.optimization_running')} />}
      {result && <OptimizationBanner result={result} onUndo={undoOptimization} />}
      <WindowConflicts stops={stops} />
      {plan && !isStale && (
        <DirectionsNotices
          directions={plan.directions}
          stopNames={plan.stopIds.map(stopId => openStops.find(stop => stop.id === stopId)?.name)}
        />
      )}
    </>
  );
}
