import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/vehicle';
import {Banner} from '@/shared/ui/Banner';
import type {RoutePeriod} from '../model/routePeriod';
import {useDriverName} from '../model/useDriverName';
import {useBookings} from '../model/useRoutePeriods';

interface OverlapNoticesProps {
  /** Undefined for a route that has not been saved. */
  routeId: string | undefined;
  period: RoutePeriod;
  vehicle: Vehicle | undefined;
  driverId: string | null;
}

function OverlapBanner({name}: {name: string}) {
  const {t} = useTranslation();
  return <Banner tone="warning" icon={CalendarClock} message={t('route.overlap', {name})} />;
}

/** Warns when another live route needs the same vehicle or driver during `period`. */
export function OverlapNotices({routeId, period, vehicle, driverId}: OverlapNoticesProps) {
  const getDriverName = useDriverName();
  const {isBookedDuring} = useBookings();
  const isBooked = (field: 'vehicleId' | 'driverId', id: string) =>
    isBookedDuring(period, route => route.id !== routeId && route[field] === id);

  return (
    <>
      {vehicle && isBooked('vehicleId', vehicle.id) && <OverlapBanner name={vehicle.name} />}
      {driverId !== null && isBooked('driverId', driverId) && (
        <OverlapBanner name={getDriverName(driverId)} />
      )}
    </>
  );
}
