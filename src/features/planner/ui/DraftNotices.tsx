import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import type {ValidationIssue} from '@domain/validation';
import {getRoutePeriod} from '@/entities/route/model/routePeriod';
import {OverlapNotices} from '@/entities/route/ui/OverlapNotices';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useCodeText} from '@/shared/i18n/useCodeText';
import {Banner} from '@/shared/ui/Banner';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {RoutePlanner} from '../model/useRoutePlanner';

function IssueBanner({
  issue: {code, params, path},
  planner,
}: {
  issue: ValidationIssue;
  planner: RoutePlanner;
}) {
  const {t} = useTranslation();
  const getErrorText = useCodeText('errors');
  const [, stopIndex] = path;
  const canEditVehicle = planner.canAssign && code === 'vehicle_not_hazmat_capable';
  return (
    <Banner
      tone="danger"
      title={
        code === 'payload_exceeded' ? t('planner.afterStop', {number: Number(stopIndex) + 1}) : undefined
      }
      message={getErrorText(code, params)}
      action={canEditVehicle ? {label: t('vehicles.editTitle'), onPress: planner.editVehicle} : undefined}
    />
  );
}

function MissingInputBanner({planner: {draft, canAssign}}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {vehicles, error, reload} = useFleet();
  if (!vehicles) return error && <ErrorBanner error={error} onRetry={reload} />;
  if (vehicles.length === 0 && !canAssign)
    return <Banner tone="brand" message={t('vehicles.empty.driverMessage')} />;
  if (!draft.hasStops) return null;
  if (!draft.vehicle) return <Banner tone="brand" message={t('routePreview.vehicleRequired')} />;
  return !draft.start && <Banner tone="brand" message={t('planner.startRequired')} />;
}

/** Reports what the phone can check without the server. */
export function DraftNotices({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {route, vehicle, issues, fields, openedAt, isUnderWay} = planner.draft;
  if (planner.isReadOnly) return <Banner tone="danger" icon={Lock} message={t('trial.readOnly')} />;
  if (planner.isClosed) return <Banner tone="warning" message={t('errors.route_closed')} />;

  const firstIssuePerCode = issues.filter(issue => issue === issues.find(({code}) => code === issue.code));
  return (
    <>
      <MissingInputBanner planner={planner} />
      {firstIssuePerCode.map(issue => (
        <IssueBanner key={issue.code} issue={issue} planner={planner} />
      ))}
      <OverlapNotices
        routeId={route?.id}
        period={getRoutePeriod(route?.startedAt ?? fields.startAt, planner.preview.stops)}
        vehicle={vehicle}
        driverId={fields.driverId}
      />
      {!isUnderWay && fields.startAt < openedAt && (
        <Banner tone="warning" icon={Clock} message={t('planner.startTimePassed')} />
      )}
    </>
  );
}
