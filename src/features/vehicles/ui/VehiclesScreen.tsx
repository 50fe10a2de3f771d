import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@domain/vehicle';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {IconButton} from '@/shared/ui/IconButton';
import {List} from '@/shared/ui/List';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useVehicleList} from '../model/useVehicleList';
import {VehicleCard} from './VehicleCard';
import {VehicleRow} from './VehicleRow';

export function VehiclesScreen() {
  const {t} = useTranslation();
  const list = useVehicleList();

  function renderVehicle(vehicle: Vehicle) {
    const isDefault = vehicle.id === list.defaultVehicleId;
    if (vehicle.id !== list.expandedVehicleId) {
      return (
        <VehicleRow vehicle={vehicle} isDefault={isDefault} onPress={() => list.expandVehicle(vehicle.id)} />
      );
    }
    return (
      <VehicleCard
        vehicle={vehicle}
        isDefault={isDefault}
        onEdit={list.canEdit ? () => list.openEditor(vehicle.id) : undefined}
        onDuplicate={list.canEdit ? () => list.duplicateVehicle(vehicle.id) : undefined}
        onSetDefault={isDefault || list.isReadOnly ? undefined : () => list.setDefaultVehicle(vehicle.id)}
      />
    );
  }

  function renderPlaceholder() {
    if (!list.vehicles)
      return list.error ? <ErrorState error={list.error} onRetry={list.reload} /> : <SkeletonList />;
    return (
      <EmptyState
        icon={Truck}
        title={t('vehicles.empty.title')}
        message={list.canEdit ? t('vehicles.empty.message') : t('vehicles.empty.driverMessage')}>
        {list.canEdit && <Button icon={Plus} label={t('vehicle.add')} onPress={list.openEditor} />}
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('vehicles.title')}
      isScrollable={false}
      banner={list.isReadOnly && <TrialBanner />}
      actions={
        list.canEdit && (
          <IconButton icon={Plus} color="onBrand" label={t('vehicles.newTitle')} onPress={list.openEditor} />
        )
      }>
      <List
        data={list.vehicles}
        renderItem={({item}) => renderVehicle(item)}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
