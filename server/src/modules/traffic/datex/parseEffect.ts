import type {TrafficCause} from '@domain/directions';
import {findChild, findNumber, findText, findTexts, removePrefix, type XmlElement} from '../../../feeds/xml';
import {getTravelTimeS, TRUCK_SPEED_KMH} from '../delay';
import type {TrafficEffect} from '../trafficEvent';
import type {VehicleFilter} from '../vehicleFilter';
import {affectsAllLanes, isBesideRoad} from './parseLocation';

/** By record type or `causeType`. */
const CAUSES = new Map<string, TrafficCause>([
  ['AbnormalTraffic', 'jam'],
  ['abnormalTraffic', 'jam'],
  ['congestion', 'jam'],
  ['Accident', 'accident'],
  ['accident', 'accident'],
  ['MaintenanceWorks', 'roadworks'],
  ['ConstructionWorks', 'roadworks'],
  ['roadMaintenance', 'roadworks'],
  ['constructionWork', 'roadworks'],
]);

const CLOSURE_TYPES = [
  'roadClosed',
  'carriagewayClosures',
  'closedPermanentlyForTheWinter',
  'roadBlocked',
  'carriagewayBlocked',
];
/** These close the road to the vehicles whose dimensions the record states. */
const RESTRICTION_TYPES = ['weightRestrictionInOperation', 'heightRestrictionInOperation'];
/** Closes the road only when it names no particular lane. */
const LANE_BAN_TYPE = 'doNotUseSpecifiedLanesOrCarriageways';
// prettier-ignore
const REDUCED_CAPACITY_TYPES = [
  'laneClosures', 'narrowLanes', 'lanesDeviated', 'contraflow', 'singleAlternateLineTraffic',
  'intermittentShortTermClosures', 'lanesBlocked', 'lanesPartiallyObstructed',
];

/** The middle of each band. */
const DELAY_BANDS_S = new Map([
  ['upToTenMinutes', 300],
  ['betweenTenMinutesAndThirtyMinutes', 1200],
  ['betweenThirtyMinutesAndOneHour', 2700],
  ['betweenOneHourAndThreeHours', 7200],
  ['betweenThreeHoursAndSixHours', 16_200],
  ['longerThanSixHours', 21_600],
]);

const QUEUE_SPEED_RATIOS = new Map([
  ['stationaryTraffic', 0.08],
  ['queuingTraffic', 0.2],
  ['slowTraffic', 0.5],
  ['heavyTraffic', 0.8],
]);
const DEFAULT_QUEUE_SPEED_RATIO = 0.5;
const REDUCED_CAPACITY_SPEED_RATIO = 0.7;
// Some publishers send 1 as a placeholder.
const MIN_SPEED_LIMIT_KMH = 5;

export function getElementType(element: XmlElement): string {
  return removePrefix(element.attributes.type ?? '');
}

export function parseCause(record: XmlElement): TrafficCause {
  return CAUSES.get(getElementType(record)) ?? CAUSES.get(findText(record, 'causeType')) ?? 'obstruction';
}

function hasNoCapacity(impact: XmlElement | undefined): boolean {
  const hasNoOpenLane = findNumber(impact, 'numberOfOperationalLanes') === 0 && hasRestrictedLanes(impact);
  return hasNoOpenLane || findNumber(impact, 'capacityRemaining') === 0;
}

function hasRestrictedLanes(impact: XmlElement | undefined): boolean {
  return (findNumber(impact, 'numberOfLanesRestricted') ?? 0) > 0;
}

function parseQueue(record: XmlElement, isPoint: boolean): TrafficEffect {
  const speedRatio =
    QUEUE_SPEED_RATIOS.get(findText(record, 'abnormalTrafficType')) ?? DEFAULT_QUEUE_SPEED_RATIO;
  const queueLengthM = findNumber(record, 'queueLength') ?? 0;
  if (!isPoint || queueLengthM <= 0) return {type: 'slowdown', speedRatio};
  // A point has no extent to slow down, so it carries the delay of the whole queue.
  return {type: 'delay', delayS: getTravelTimeS(queueLengthM, TRUCK_SPEED_KMH) * (1 / speedRatio - 1)};
}

/** Returns the most specific effect that `record` states, or null when it does not affect travel. */
export function parseEffect(
  record: XmlElement,
  vehicleFilters: VehicleFilter[],
  isPoint: boolean,
): TrafficEffect | null {
  const recordType = getElementType(record);
  const impact = findChild(record, 'impact');
  const measureTypes = findTexts(record, 'roadOrCarriagewayOrLaneManagementType', 'trafficConstrictionType');
  const hasMeasure = (types: string[]) => measureTypes.some(type => types.includes(type));

  // The location of a diversion is where it begins, not the affected road.
  if (recordType === 'ReroutingManagement' || isBesideRoad(record)) return null;
  if (hasMeasure(CLOSURE_TYPES) || hasNoCapacity(impact)) return {type: 'closure'};
  if (hasMeasure([LANE_BAN_TYPE]) && affectsAllLanes(record)) return {type: 'closure'};
  if (hasMeasure(RESTRICTION_TYPES) && vehicleFilters.some(filter => filter.conditions.length > 0))
    return {type: 'closure'};

  const delayS =
    findNumber(impact, 'delayTimeValue') ?? DELAY_BANDS_S.get(findText(impact, 'delayBand')) ?? 0;
  if (delayS > 0) return {type: 'delay', delayS};
  if (recordType === 'AbnormalTraffic') return parseQueue(record, isPoint);

  const speedKmh = findNumber(record, 'temporarySpeedLimit') ?? 0;
  if (speedKmh >= MIN_SPEED_LIMIT_KMH) return {type: 'speed_limit', speedKmh};
  if (hasMeasure(REDUCED_CAPACITY_TYPES) || hasRestrictedLanes(impact)) {
    return {type: 'slowdown', speedRatio: REDUCED_CAPACITY_SPEED_RATIO};
  }
  const needsWarning =
    CAUSES.has(recordType) ||
    recordType.endsWith('Obstruction') ||
    hasMeasure([...RESTRICTION_TYPES, LANE_BAN_TYPE]);
  return needsWarning ? {type: 'delay', delayS: 0} : null;
}
