import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {NO_HAZMAT} from '@domain/hazmat';
import type {Place} from '@domain/place';
import {getInitialDrivenMin, type Route, type RouteFields} from '@domain/route';
import {validateRoute} from '@domain/routeRules';
import {createPlaceStop, type RouteStop} from '@domain/stop';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {useMember} from '@/entities/user/model/member';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useServices} from '@/shared/services/services';
import {suggestStartTime} from './startTime';
import {getReturnStop, omitReturnStop, type Tour} from './stopSequence';
import {useDraftStops} from './useDraftStops';
import {useLastStart} from './useLastStart';

type DraftFields = Omit<RouteFields, 'vehicleId' | 'start'> & {vehicleId: string | null; start: Place | null};

function getSavedFields(route: Route): RouteFields {
  const {vehicleId, driverId, start, startAt, preference, declaredHazmat, drivenMin} = route;
  return {vehicleId, driverId, start, startAt, preference, declaredHazmat, drivenMin};
}

function omitUnchangedFields(fields: Partial<RouteFields>, route: Route | undefined): Partial<RouteFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== route?.[name as keyof RouteFields]),
  );
}

function createReturnStop(start: Place): RouteStop {
  const [name = start.address] = start.address.split(',');
  return createPlaceStop(generateUuid(), 'waypoint', {...start, name});
}

/** Merges the user's unsaved changes with `route`, or with the defaults of a new route. */
export function useRouteDraft(
  route: Route | undefined,
  initialOrderIds: readonly string[],
  defaultStart: Place | null,
) {
  const {clock} = useServices();
  const {user, canDispatch} = useMember();
  const isOnlyMember = useTeamMembers().members?.length === 1;
  const {vehicles, defaultVehicle} = useFleet();
  const ordersById = useOrdersById();
  const {lastStart, storeLastStart} = useLastStart();
  const {stops, stopEdits, setStops} = useDraftStops(route, initialOrderIds);
  const [openedAt] = useState(() => clock.getNow().toISOString());
  const [editedFields, setEditedFields] = useState<Partial<RouteFields>>({});

  const defaultFields: DraftFields = {
    vehicleId: defaultVehicle?.id ?? null,
    driverId: canDispatch && !isOnlyMember ? null : user.id,
    start: lastStart ?? defaultStart,
    startAt: suggestStartTime(stops, openedAt),
    preference: 'fastest',
    declaredHazmat: NO_HAZMAT,
    drivenMin: defaultVehicle && getInitialDrivenMin(defaultVehicle),
  };
  const fields: DraftFields = {...(route ? getSavedFields(route) : defaultFields), ...editedFields};
  const changedFields = omitUnchangedFields(editedFields, route);
  const {start} = fields;
  const tour: Tour = {start, stops};
  const findVehicle = (vehicleId: string | null) => vehicles?.find(({id}) => id === vehicleId);
  const vehicle = findVehicle(fields.vehicleId);
  const hasStops = omitReturnStop(tour).length > 0;
  const returnsToStart = getReturnStop(tour) !== null;

  function updateFields(changes: Partial<RouteFields>) {
    setEditedFields(previousFields => ({...previousFields, ...changes}));
  }

  function requiresBreaks(vehicleId: string | null): boolean {
    const candidate = findVehicle(vehicleId);
    return candidate !== undefined && getInitialDrivenMin(candidate) !== null;
  }

  function selectVehicle(vehicleId: string) {
    if (requiresBreaks(vehicleId)) updateFields({vehicleId, drivenMin: fields.drivenMin ?? 0});
    else updateFields({vehicleId, drivenMin: requiresBreaks(fields.vehicleId) ? null : fields.drivenMin});
  }

  function setReturnPlace(place: Place | null) {
    const returnStops = place ? [createReturnStop(place)] : [];
    setStops([...omitReturnStop(tour), ...returnStops]);
  }

  function selectStart({lat, lon, address, timeZone}: Place) {
    const place = {lat, lon, address, timeZone};
    updateFields({start: place});
    storeLastStart(place);
    if (returnsToStart) setReturnPlace(place);
  }

  return {
    ...tour,
    route,
    fields,
    /** Null until the route has a vehicle, a start and a stop. */
    completeFields: vehicle && start && hasStops ? {...fields, start, vehicleId: vehicle.id} : null,
    changedFields,
    stopEdits,
    vehicle,
    openedAt,
    hasStops,
    returnsToStart,
    isUnderWay: route?.status === 'active',
    areBreaksRequired: requiresBreaks(fields.vehicleId),
    hasChanges: stopEdits.length > 0 || Object.keys(changedFields).length > 0,
    issues: hasStops ? validateRoute({...fields, id: route?.id, stops}, ordersById, vehicle) : [],
    updateFields,
    selectVehicle,
    selectStart,
    setStops,
    setReturnsToStart: (isEnabled: boolean) => setReturnPlace(isEnabled ? start : null),
  };
}

export type RouteDraft = ReturnType<typeof useRouteDraft>;
