import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useFleet} from './useFleet';

/** Returns a function that opens the editor of a new vehicle. `onCreate` runs if the user returns with one. */
export function useVehicleCreation(onCreate: (vehicleId: string) => void): () => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const vehicleIds = useFleet().vehicles?.map(({id}) => id);
  const previousIdsRef = useRef<string[]>(undefined);

  const reportCreatedVehicle = useEffectEvent(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = undefined;
    const createdId = previousIds && vehicleIds?.find(id => !previousIds.includes(id));
    if (createdId) onCreate(createdId);
  });
  useEffect(() => {
    if (isFocused) reportCreatedVehicle();
  }, [isFocused]);

  return () => {
    previousIdsRef.current = vehicleIds;
    navigation.navigate('VehicleEditor', {});
  };
}
