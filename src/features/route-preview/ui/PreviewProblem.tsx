import {useTranslation} from 'react-i18next';
import {LocationBanner} from '@/entities/place/ui/LocationBanner';
import {useMember} from '@/entities/user/model/member';
import {ApiError} from '@/shared/api/apiError';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {RoutePreview} from '../model/useRoutePreview';

/** Says what prevents a route, if anything does. */
export function PreviewProblem({preview: {input, error, retry, openSearch}}: {preview: RoutePreview}) {
  const {t} = useTranslation();
  const {canDispatch} = useMember();
  const getErrorMessage = useErrorMessage();
  const {fleet, vehicle, start, destination} = input;

  if (!fleet.vehicles) return fleet.error && <ErrorBanner error={fleet.error} onRetry={fleet.reload} />;
  if (!vehicle) {
    const needsDispatcher = fleet.vehicles.length === 0 && !canDispatch;
    return (
      <Banner
        tone="brand"
        message={needsDispatcher ? t('vehicles.empty.driverMessage') : t('routePreview.vehicleRequired')}
      />
    );
  }
  if (input.isVehicleUnsuitable)
    return <Banner tone="danger" message={t('errors.vehicle_not_hazmat_capable', {vehicle: vehicle.name})} />;
  if (!start) {
    return (
      <>
        <LocationBanner status={input.locationStatus} />
        <Button
          variant="secondary"
          label={t('routePreview.changeStart')}
          onPress={() => openSearch('start')}
        />
      </>
    );
  }

  const stopIndex = error instanceof ApiError ? error.details.stopIndex : undefined;
  if (typeof stopIndex === 'number')
    return (
      <Banner tone="danger" title={[start, destination][stopIndex]?.name} message={getErrorMessage(error)} />
    );
  return error && <ErrorBanner error={error} onRetry={retry} />;
}
