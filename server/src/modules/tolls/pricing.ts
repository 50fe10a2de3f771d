import {getItem, getLastItem, sumBy} from '@domain/arrays';
import {roundToCents} from '@domain/cost';
import {DAY_MS} from '@domain/time';
import type {TollItem, TollKind} from '@domain/toll';
import type {VehicleProfile} from '@domain/vehicle';
import {groupItems} from '../../grouping';
import {getStartOfDayMs} from './calendar';
import {getCorridorFractions, type RatedSegment} from './ratedSegments';
import type {Scheme} from './tariffSchema';

/** The Swiss heavy vehicle fee counts no mass above this (SVAV Art. 6). */
const MAX_CHARGEABLE_WEIGHT_T = 40;
/** Segments do not end exactly at the ends of a corridor, so a complete passage measures slightly off 1. */
const COMPLETE_PASSAGE_TOLERANCE = 0.1;

interface SchemeUsage {
  scheme: Scheme;
  /** In route order, and never empty. */
  segments: readonly RatedSegment[];
  vehicle: VehicleProfile;
  /** Shared by the schemes of one route, because a Eurovignette day is valid in every member state. */
  paidDayKeys: Set<string>;
}

type PricingFunction = (usage: SchemeUsage) => TollItem[];

/** Returns the sum of price × quantity, or null when a price is unknown. */
function sumPrices(
  segments: readonly RatedSegment[],
  getQuantity: (segment: RatedSegment) => number = () => 1,
): number | null {
  let sum = 0;
  for (const segment of segments) {
    if (segment.rate.priceEur === null) return null;
    sum += segment.rate.priceEur * getQuantity(segment);
  }
  return sum;
}

function createItem({scheme, segments}: SchemeUsage, kind: TollKind, amount: number | null): TollItem {
  return {
    country: scheme.country,
    scheme: scheme.name,
    kind,
    distanceKm: Math.round(sumBy(segments, ({segment}) => segment.lengthM)) / 1000,
    ratePerKm: null,
    dayCount: null,
    amount: amount === null ? null : roundToCents(amount),
    isEstimate: amount !== null && segments.some(segment => segment.isEstimate),
    validFrom: amount === null ? null : getItem(segments, 0).validFrom,
  };
}

/** Returns one item for each rate, so that every row reads as kilometres × rate. */
function priceDistance(usage: SchemeUsage, unitsPerKm = 1): TollItem[] {
  return [...groupItems(usage.segments, segment => segment.rate)].map(([{priceEur}, segments]) => {
    const amount = sumPrices(segments, ({segment}) => (segment.lengthM / 1000) * unitsPerKm);
    const ratePerKm = priceEur === null ? null : Number((priceEur * unitsPerKm).toFixed(6));
    return {...createItem({...usage, segments}, 'distance', amount), ratePerKm};
  });
}

function priceTonneKilometers(usage: SchemeUsage): TollItem[] {
  return priceDistance(usage, Math.min(usage.vehicle.grossWeightT, MAX_CHARGEABLE_WEIGHT_T));
}

function createDayRateItems(usage: SchemeUsage, purchases: readonly RatedSegment[]): TollItem[] {
  if (purchases.length === 0) return [];
  return [{...createItem(usage, 'day_rate', sumPrices(purchases)), dayCount: purchases.length}];
}

function priceCalendarDays(usage: SchemeUsage): TollItem[] {
  const purchases: RatedSegment[] = [];
  for (const [dayMs, segments] of groupItems(usage.segments, ({localTimeMs}) =>
    getStartOfDayMs(localTimeMs),
  )) {
    const dayKey = `${usage.scheme.name}:${dayMs}`;
    if (!usage.paidDayKeys.has(dayKey)) purchases.push(getItem(segments, 0));
    usage.paidDayKeys.add(dayKey);
  }
  return createDayRateItems(usage, purchases);
}

function price24HourPeriods(usage: SchemeUsage): TollItem[] {
  const purchases: RatedSegment[] = [];
  let expiryTimeMs = -Infinity;
  for (const ratedSegment of usage.segments) {
    if (ratedSegment.segment.passageTimeMs < expiryTimeMs) continue;
    purchases.push(ratedSegment);
    expiryTimeMs = ratedSegment.segment.passageTimeMs + DAY_MS;
  }
  return createDayRateItems(usage, purchases);
}

/** Charges the cheapest single vignette that is valid from the first to the last day of use. */
function priceVignette(usage: SchemeUsage): TollItem[] {
  const {localTimeMs, vehicleRates} = getItem(usage.segments, 0);
  const lastDayMs = getStartOfDayMs(getLastItem(usage.segments).localTimeMs);
  const dayCount = (lastDayMs - getStartOfDayMs(localTimeMs)) / DAY_MS + 1;
  const [vignette] = vehicleRates
    .filter(rate => rate.dayCount >= dayCount && rate.priceEur !== null)
    .sort((left, right) => Number(left.priceEur) - Number(right.priceEur));
  return [
    {...createItem(usage, 'vignette', vignette?.priceEur ?? null), dayCount: vignette?.dayCount ?? null},
  ];
}

function getCorridorShare(segment: RatedSegment): number {
  const [startFraction, endFraction] = getCorridorFractions(segment);
  return Math.abs(endFraction - startFraction);
}

/** Charges the price for each complete passage. Partial use is charged pro rata, as an estimate. */
function priceSection(usage: SchemeUsage): TollItem[] {
  const share = sumBy(usage.segments, getCorridorShare);
  const passageCount = Math.round(share);
  const isComplete = Math.abs(share - passageCount) < COMPLETE_PASSAGE_TOLERANCE * passageCount;
  const scale = isComplete ? passageCount / share : 1;
  const amount = sumPrices(usage.segments, segment => getCorridorShare(segment) * scale);
  const item = createItem(usage, 'section', amount);
  return [{...item, isEstimate: item.isEstimate || !isComplete}];
}

/** Charges a bridge or tunnel each time that the route passes its midpoint. */
function priceCrossing(usage: SchemeUsage): TollItem[] {
  const passages = usage.segments.filter(segment => {
    const [startFraction, endFraction] = getCorridorFractions(segment);
    return Math.round(startFraction) !== Math.round(endFraction);
  });
  return passages.length === 0 ? [] : [createItem(usage, 'section', sumPrices(passages))];
}

export const PRICING_FUNCTIONS: Record<Scheme['kind'], PricingFunction> = {
  per_km: priceDistance,
  per_tonne_km: priceTonneKilometers,
  per_calendar_day: priceCalendarDays,
  per_24_hours: price24HourPeriods,
  vignette: priceVignette,
  section: priceSection,
  crossing: priceCrossing,
};
