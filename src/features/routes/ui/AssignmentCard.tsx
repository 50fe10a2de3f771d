import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import {useTranslation} from 'react-i18next';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {DriverSheet} from '@/entities/route/ui/DriverSheet';
import {useVehicleSummary} from '@/entities/vehicle/model/useVehicleSummary';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import type {RouteDetail} from '../model/useRouteDetail';
import {DriverAvatar} from './DriverAvatar';

/** The route's driver and vehicle. */
export function AssignmentCard({detail: {route, canAssign, assignDriver}}: {detail: RouteDetail}) {
  const {t} = useTranslation();
  const getDriverName = useDriverName();
  const getVehicleSummary = useVehicleSummary();
  const vehicle = useRouteVehicle(route);
  const driverSheet = useDisclosure();
  const {driverId} = route;
  const assignButton = driverId ? (
    <IconButton
      variant="filled"
      icon={UserRoundPen}
      label={t('routes.detail.reassign')}
      onPress={driverSheet.open}
    />
  ) : (
    <Button isCompact variant="secondary" label={t('route.assign')} onPress={driverSheet.open} />
  );

  return (
    <Card>
      <ListRow
        leading={<DriverAvatar driverId={driverId} />}
        title={getDriverName(driverId)}
        trailing={canAssign && assignButton}
      />
      {vehicle && (
        <ListRow
          leading={<IconTile icon={VEHICLE_ICONS[vehicle.type]} />}
          title={vehicle.name}
          subtitle={getVehicleSummary(vehicle)}
        />
      )}
      {driverSheet.isOpen && (
        <DriverSheet driverId={driverId} onSelect={assignDriver} onClose={driverSheet.close} />
      )}
    </Card>
  );
}
