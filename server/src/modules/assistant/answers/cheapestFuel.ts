import {formatAnswerLine} from '@domain/chat';
import type {Route} from '@domain/route';
import {searchStationsAhead} from '../../fuel/service';
import type {AnswerContext} from './answerContext';
import {formatPlaceLabel} from './routeFacts';

const PRICE_FRACTION_DIGIT_COUNT = 3;

export async function describeCheapestFuel(
  route: Route,
  {dependencies, position, wording}: AnswerContext,
): Promise<string[]> {
  const {fillTemplate, formatDistance, formatMoney, formatTime} = wording;
  if (!route.plan) return [formatAnswerLine('paragraph', fillTemplate('noPlan'))];

  const {stations, fuelType} = await searchStationsAhead(dependencies, route, position ?? null);
  const [station] = stations;
  const price = station?.prices[fuelType];
  if (!station?.updatedAt || price === undefined)
    return [formatAnswerLine('paragraph', fillTemplate('noFuelPrice'))];

  const points = [
    fillTemplate('fuelDistance', {distance: formatDistance(station.distanceKm)}),
    fillTemplate('fuelDetour', {distance: formatDistance(station.detourKm)}),
    fillTemplate('fuelPriceTime', {time: formatTime(station.updatedAt, station.timeZone)}),
  ];
  return [
    formatAnswerLine(
      'paragraph',
      `${formatMoney(price, PRICE_FRACTION_DIGIT_COUNT)} · ${formatPlaceLabel(station)}`,
    ),
    ...points.map(point => formatAnswerLine('point', point)),
  ];
}
