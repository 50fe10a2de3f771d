import {useState} from 'react';
import {NO_HAZMAT} from '@domain/hazmat';
import type {Order} from '@domain/order';
import type {Place} from '@domain/place';
import {getInitialDrivenMin, type Route, type RouteFields} from '@domain/route';
import {validateRoute} from '@domain/routeRules';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {getVehicleChange, requiresBreaks} from '@/entities/route/model/vehicleChange';
import {useMember} from '@/entities/user/model/member';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useServices} from '@/shared/services/services';
import {addOrderStops} from './addOrderStops';
import {createDefaultTour, createReturnStop, findSharedPickup} from './routeDefaults';
import {suggestStartTime} from './startTime';
import {getReturnStop, omitReturnStop, type Tour} from './stopSequence';
import {useDraftStops} from './useDraftStops';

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

/** Merges the user's unsaved changes with `route`, or with the defaults of a new route. */
export function useRouteDraft(route: Route | undefined, initialOrderIds: readonly string[]) {
  const {clock} = useServices();
  const {user, canDispatch} = useMember();
  const isOnlyMember = useTeamMembers().members?.length === 1;
  const {vehicles = [], defaultVehicle} = useFleet();
  const ordersById = useOrdersById();
  const routes = useRoutes();
  const [openedAt] = useState(() => clock.getNow().toISOString());
  const [initialTour] = useState(() => route ?? createDefaultTour(routes, user.id));
  const [editedFields, setEditedFields] = useState<Partial<RouteFields>>({});

  const initialOrders = initialOrderIds.flatMap(orderId => ordersById.get(orderId) ?? []);
  const vehicleId = editedFields.vehicleId ?? route?.vehicleId ?? defaultVehicle?.id ?? null;
  const vehicle = vehicles.find(({id}) => id === vehicleId);
  const payloadKg = vehicle?.payloadKg ?? Math.max(...vehicles.map(candidate => candidate.payloadKg));
  const {stops, stopEdits, setStops} = useDraftStops(route, () =>
    addOrderStops(initialTour, initialOrders, {payloadKg, ordersById}),
  );

  const defaultFields: DraftFields = {
    vehicleId,
    driverId: canDispatch && !isOnlyMember ? null : user.id,
    start: initialTour.start ?? findSharedPickup(initialOrders),
    startAt: suggestStartTime(stops, openedAt),
    preference: 'fastest',
    declaredHazmat: NO_HAZMAT,
    drivenMin: defaultVehicle && getInitialDrivenMin(defaultVehicle),
  };
  const fields: DraftFields = {...(route ? getSavedFields(route) : defaultFields), ...editedFields};
  const changedFields = omitUnchangedFields(editedFields, route);
  const {start} = fields;
  const tour: Tour = {start, stops};
  const hasStops = omitReturnStop(tour).length > 0;
  const hasStopChanges = route ? stopEdits.length > 0 : hasStops;
  const returnsToStart = getReturnStop(tour) !== null;

  function updateFields(changes: Partial<RouteFields>) {
    setEditedFields(previousFields => ({...previousFields, ...changes}));
  }

  function selectVehicle(selectedId: string) {
    const selectedVehicle = vehicles.find(({id}) => id === selectedId);
    if (selectedVehicle)
      updateFields(getVehicleChange({vehicle, drivenMin: fields.drivenMin}, selectedVehicle));
  }

  function addOrders(orders: readonly Order[]) {
    setStops(addOrderStops(tour, orders, {payloadKg, ordersById}));
    const sharedPickup = findSharedPickup(orders);
    if (!start && sharedPickup) updateFields({start: sharedPickup});
  }

  function setReturnPlace(place: Place | null) {
    const returnStops = place ? [createReturnStop(place)] : [];
    setStops([...omitReturnStop(tour), ...returnStops]);
  }

  function selectStart({lat, lon, address, timeZone}: Place) {
    const place = {lat, lon, address, timeZone};
    updateFields({start: place});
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
    areBreaksRequired: requiresBreaks(vehicle),
    hasChanges: hasStopChanges || Object.keys(changedFields).length > 0,
    issues: hasStops ? validateRoute({...fields, id: route?.id, stops}, ordersById, vehicle) : [],
    updateFields,
    selectVehicle,
    selectStart,
    addOrders,
    setStops,
    setReturnsToStart: (isEnabled: boolean) => setReturnPlace(isEnabled ? start : null),
  };
}

export type RouteDraft = ReturnType<typeof useRouteDraft>;
