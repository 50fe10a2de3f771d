import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {RoutePreference} from '@domain/directions';
import {getInitialDrivenMin} from '@domain/route';
import {createPlaceStop} from '@domain/stop';
import type {NamedPlace} from '@/entities/place/model/namedPlace';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';
import {useRouteChoices} from './useRouteChoices';
import {useRouteInput, type RouteEnd} from './useRouteInput';

export function useRoutePreview() {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {user} = useMember();
  const {showError} = useToast();
  const routeActions = useRouteActions();
  const input = useRouteInput();
  const result = useRouteChoices(input);
  const [searchedEnd, openSearch] = useState<RouteEnd | null>('destination');
  const [preference, selectPreference] = useState<RoutePreference>('fastest');

  function closeSearch() {
    openSearch(null);
    if (!input.destination) navigation.goBack();
  }

  function selectSearchResult(place: NamedPlace) {
    if (searchedEnd) input.selectPlace(searchedEnd, place);
    openSearch(null);
  }

  async function createAndOpenRoute() {
    const {start, destination, vehicle, hazmat} = input;
    if (!start || !destination || !vehicle) return;
    const {lat, lon, address, timeZone} = start;
    const routeId = await routeActions.createRoute(
      {
        vehicleId: vehicle.id,
        driverId: user.id,
        start: {lat, lon, address, timeZone},
        startAt: clock.getNow().toISOString(),
        preference,
        declaredHazmat: hazmat,
        drivenMin: getInitialDrivenMin(vehicle),
      },
      [createPlaceStop(generateUuid(), 'waypoint', destination)],
    );
    navigation.replace('Navigation', {routeId});
  }

  const startMutation = useMutation({mutationFn: createAndOpenRoute, onError: showError});

  return {
    ...result,
    input,
    searchedEnd,
    selectedChoice: result.choices.find(choice => choice.preferences.includes(preference)),
    isStarting: startMutation.isPending,
    openSearch,
    closeSearch,
    selectSearchResult,
    selectPreference,
    startNavigation: () => startMutation.mutate(),
  };
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;
