import {formatAnswerLine} from '@domain/chat';
import type {Route} from '@domain/route';
import type {AnswerContext} from './answerContext';

export function describeCheapestFuel({plan, start}: Route, {wording}: AnswerContext): Promise<string[]> {
  const {fillTemplate, formatMoney, formatTime} = wording;
  if (!plan) return Promise.resolve([formatAnswerLine('paragraph', fillTemplate('noPlan'))]);
  const {price, station} = plan.fuelPrice;
  if (!station) return Promise.resolve([formatAnswerLine('paragraph', fillTemplate('noFuelPrice'))]);
  return Promise.resolve([
    formatAnswerLine('paragraph', `${station.name}: ${formatMoney(price, 3)}`),
    formatAnswerLine(
      'point',
      fillTemplate('fuelPriceTime', {time: formatTime(station.updatedAt, start.timeZone)}),
    ),
  ]);
}
