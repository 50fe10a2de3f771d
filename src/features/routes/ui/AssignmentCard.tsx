import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import {useTranslation} from 'react-i18next';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {DriverAvatar} from '@/entities/route/ui/DriverAvatar';
import {DriverSheet} from '@/entities/route/ui/DriverSheet';
import {useVehicleSummary} from '@/entities/vehicle/model/useVehicleSummary';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {VehicleSheet} from '@/entities/vehicle/ui/VehicleSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import type {RouteDetail} from '../model/useRouteDetail';

/** The route's driver and vehicle. */
export function AssignmentCard({detail}: {detail: RouteDetail}) {
  const {route, vehicle, vehicles, canAssign, assignDriver, assignVehicle} = detail;
  const {t} = useTranslation();
  const getDriverName = useDriverName();
  const getVehicleSummary = useVehicleSummary();
  const vehicleSheet = useDisclosure();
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
          trailing={
            canAssign && (
              <IconButton
                variant="filled"
                icon={ArrowLeftRight}
                label={t('routes.detail.changeVehicle')}
                onPress={vehicleSheet.open}
              />
            )
          }
        />
      )}
      {driverSheet.isOpen && (
        <DriverSheet driverId={driverId} onSelect={assignDriver} onClose={driverSheet.close} />
      )}
      {vehicleSheet.isOpen && (
        <VehicleSheet
          vehicles={vehicles}
          selectedVehicleId={route.vehicleId}
          onSelect={assignVehicle}
          onClose={vehicleSheet.close}
        />
      )}
    </Card>
  );
}
