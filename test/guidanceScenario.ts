import {translatePoint} from '@domain/geometry';
import {buildRoad, ROAD_START} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {TEST_NOW} from '@test/factories/time';

export const ROAD = buildRoad([
  [[90, 6000]],
  [
    [90, 1000],
    [180, 2000],
  ],
]);
export const ROUTE = buildGuidedRoute(ROAD, {preference: 'lowest_toll', stops: [{serviceMin: 10}]});
export const [FIRST_STOP, SECOND_STOP] = ROUTE.stops;
export const HAZMAT = {hasHazmat: true, tunnelCode: 'D', avoidWaterZones: true};

export const JUNCTION = translatePoint(ROAD_START, 90, 400);
export const DETOUR = buildRoad(
  [
    [
      [0, 1000],
      [90, 5600],
      [180, 1000],
    ],
    [
      [90, 1000],
      [180, 2000],
    ],
  ],
  JUNCTION,
);
export const BYPASS = buildRoad([
  [
    [90, 400],
    [0, 1000],
    [90, 5600],
    [180, 1000],
  ],
  [
    [90, 1000],
    [180, 2000],
  ],
]);

export const buildResponse = (directions, timeSavedMin = null) => ({
  ...directions,
  alternatives: [],
  timeSavedMin,
});
export const respondToReroute = ({body}) => buildResponse(body.currentLegPolyline ? ROAD : DETOUR);
export const getEtas = guidance =>
  guidance
    .getSnapshot()
    .forecast.etas.map(({eta}) => Math.round((Date.parse(eta) - Date.parse(TEST_NOW)) / 60_000));

export function respondAfter(delayMs, respond) {
  return request => new Promise(resolve => setTimeout(() => resolve(respond(request)), delayMs));
}

export async function takeDetour(guidance) {
  await guidance.driveAlong(ROAD, {toM: 400});
  await guidance.driveAlong(DETOUR, {fromM: 20, toM: 120});
}
