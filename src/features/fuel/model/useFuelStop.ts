import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {projectStopEtas} from '@domain/etaProjection';
import {findNewlyLateStops, getFuelServiceMin, type FuelStation} from '@domain/fuelStation';
import type {Route} from '@domain/route';
import {createPlaceStop, isStopOpen} from '@domain/stop';
import type {FuelType} from '@domain/vehicle';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useToast} from '@/shared/ui/ToastProvider';
import {useStationText} from './useStationText';

export interface FuelStopInput {
  route: Route;
  station: FuelStation;
  fuelType: FuelType;
}

/** Returns the effect of a stop at `station` on the route, and the action that adds it. */
export function useFuelStop({route, station, fuelType}: FuelStopInput) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const {insertStop, removeStop} = useRouteActions();
  const {showToast, showError} = useToast();
  const name = useStationText(fuelType).formatName(station);
  const serviceMin = getFuelServiceMin(fuelType);
  const addedMin = Math.round(station.detourMin) + serviceMin;
  const isAlreadyAdded = route.stops.some(
    stop => isStopOpen(stop) && stop.lat === station.lat && stop.lon === station.lon,
  );

  async function insertFuelStop() {
    const place = {...station, name, address: station.address || name};
    const stop = createPlaceStop(generateUuid(), 'fuel', place, serviceMin);
    await insertStop(route.id, stop, station.beforeStopId);
    navigation.goBack();
    showToast({
      message: t('fuel.stopAdded', {name}),
      action: {label: t('common.undo'), onPress: () => void removeStop(route.id, stop.id).catch(showError)},
    });
  }

  const insertion = useMutation({mutationFn: insertFuelStop, onError: showError});

  return {
    addedMin,
    isAlreadyAdded,
    lateStops: isAlreadyAdded
      ? []
      : findNewlyLateStops(projectStopEtas(route, now), station.beforeStopId, addedMin),
    isAdding: insertion.isPending,
    addStop: () => insertion.mutate(),
  };
}
