import {getItem} from '@domain/arrays';
import {encodePolyline} from '@domain/polyline';
import {calculateTolls} from '../../tolls/calculateTolls';
import {createDirections} from '../directions/createDirections';
import {NO_PREFERENCES, type LegPreferences} from '../leg/legRequest';
import {getRoadSegments, type RouteLeg} from '../leg/routeLeg';
import type {Itinerary} from '../leg/timeline';
import {planLegs} from '../planLegs';
import type {RoutingContext} from '../routingContext';
import type {Candidate} from './candidate';

const SHORT_ROUTE_PREFERENCES: LegPreferences = {costingOptions: {use_distance: 0.5}, costFactors: []};
// The first round leaves a toll road only for a similar free one. The others leave it wherever they can.
const TOLL_ROUNDS = [
  {factor: 1.6, costingOptions: {use_tolls: 0.35}},
  {factor: 8, costingOptions: {use_tolls: 0}},
  {factor: 8, costingOptions: {use_tolls: 0, use_highways: 0}},
  {factor: 8, costingOptions: {use_tolls: 0, use_highways: 0}},
];
// Every round searches every leg with a toll, so a route with more stops gets only the first two rounds.
const MAX_STOP_COUNT_FOR_ALL_ROUNDS = 30;
// Bounds the time of a request. The other legs keep their fastest road.
const MAX_VARIED_LEG_COUNT = 30;
// calculateTolls does not report a toll road that begins at offset 0.
const LEG_OFFSET_M = 1;
const OFFSET_TOLERANCE_M = 0.001;

/** Valhalla's toll flag misses truck tolls and most vignettes, so the tariffs decide what is a toll road. */
function findTolledShapes({dependencies, vehicle}: RoutingContext, leg: RouteLeg): string[] {
  const {tollStarts} = calculateTolls(dependencies.tariffs, getRoadSegments(leg, LEG_OFFSET_M), vehicle);
  const findPointIndex = (offsetM: number) =>
    leg.line.offsetsM.findIndex(pointOffsetM => pointOffsetM >= offsetM - LEG_OFFSET_M - OFFSET_TOLERANCE_M);
  return tollStarts
    .filter(({lengthM}) => lengthM > 0)
    .map(({offsetM, lengthM}) =>
      encodePolyline(leg.line.points.slice(findPointIndex(offsetM), findPointIndex(offsetM + lengthM) + 1)),
    );
}

/** Retains the preferences of the longest legs that have any. */
function limitVariedLegs(preferences: LegPreferences[], {legs}: Candidate): LegPreferences[] {
  const variedLegs = legs
    .filter((_leg, legIndex) => preferences[legIndex] !== NO_PREFERENCES)
    .sort((left, right) => right.line.lengthM - left.line.lengthM)
    .slice(0, MAX_VARIED_LEG_COUNT);
  return legs.map((leg, legIndex) =>
    variedLegs.includes(leg) ? getItem(preferences, legIndex) : NO_PREFERENCES,
  );
}

/** Returns candidates that may cost less than `fastest`. Each round penalizes the toll roads met so far. */
export async function findAlternatives(
  context: RoutingContext,
  itinerary: Itinerary,
  fastest: Candidate,
): Promise<Candidate[]> {
  async function planCandidate(allPreferences: LegPreferences[]): Promise<Candidate | null> {
    const preferences = limitVariedLegs(allPreferences, fastest);
    const result = await planLegs(context, itinerary, {preferences});
    if (!('legs' in result)) return null;
    return {
      legs: result.legs,
      preferences,
      directions: createDirections(context, itinerary.stops, result.legs),
    };
  }

  async function planTollRounds(): Promise<Candidate[]> {
    const candidates: Candidate[] = [];
    let shapesByLeg: string[][] = [];
    const roundCount = itinerary.stops.length > MAX_STOP_COUNT_FOR_ALL_ROUNDS ? 2 : TOLL_ROUNDS.length;

    for (const {factor, costingOptions} of TOLL_ROUNDS.slice(0, roundCount)) {
      const newShapesByLeg = (candidates.at(-1) ?? fastest).legs.map(leg => findTolledShapes(context, leg));
      if (newShapesByLeg.flat().length === 0) break;
      shapesByLeg = newShapesByLeg.map((shapes, legIndex) => [
        ...new Set([...(shapesByLeg[legIndex] ?? []), ...shapes]),
      ]);
      const candidate = await planCandidate(
        shapesByLeg.map(shapes =>
          shapes.length > 0
            ? {costingOptions, costFactors: shapes.map(shape => ({shape, factor}))}
            : NO_PREFERENCES,
        ),
      );
      if (candidate) candidates.push(candidate);
    }
    return candidates;
  }

  const [shortCandidate, tollCandidates] = await Promise.all([
    planCandidate(fastest.legs.map(() => SHORT_ROUTE_PREFERENCES)),
    planTollRounds(),
  ]);
  return shortCandidate ? [shortCandidate, ...tollCandidates] : tollCandidates;
}
