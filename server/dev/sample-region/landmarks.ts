// Locations in the fictional sample region. The keys are stable; coordinates and addresses follow the generator.
import {LANDMARKS} from './landmarks.generated';

/** Each is a `Place` with a `name`, in an industrial estate that a 40 t truck with any load can reach. */
export const {depot: DEPOT, ...COMPANIES} = LANDMARKS.companies;

/** From `erlbruck` to `sanktFlorach`, a car, a 40 t truck and a truck with a tunnel code take three routes. */
export const TOWN_HALLS = LANDMARKS.townHalls;

/** `osmId` is the ID of a node. */
export const FUEL_STATIONS = LANDMARKS.fuelStations;
export const TRUCK_PARKINGS = LANDMARKS.truckParkings;

/** Points on the road: in the `middle` of each section of layout/restrictions.ts, and 250 m outside its ends. */
export const RESTRICTIONS = LANDMARKS.restrictions;

/** 1.5 km of the motorway from Erlbruck to Tannstetten, in driving order. */
export const ROADWORKS_SECTION = LANDMARKS.roadworks;
