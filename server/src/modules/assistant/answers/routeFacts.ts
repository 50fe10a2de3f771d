import {formatAnswerLine} from '@domain/chat';
import {projectStopEtas} from '@domain/etaProjection';
import type {Route} from '@domain/route';
import {getLatenessMin} from '@domain/schedule';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {getTollClass, hasEstimatedToll, hasUnknownToll, sumKnownTolls, type TollItem} from '@domain/toll';
import type {Wording} from './wording';

export function formatPlaceLabel({name, address}: {name: string; address: string}): string {
  return address.startsWith(name) ? address : `${name}, ${address}`;
}

function listStopTimes(stop: RouteStop, {fillTemplate, formatDuration, formatTime}: Wording): string[] {
  const describeTime = (name: 'stopEta' | 'windowStart' | 'windowEnd', instant: string | null) =>
    instant ? [fillTemplate(name, {time: formatTime(instant, stop.timeZone)})] : [];
  const window = [
    ...describeTime('windowStart', stop.windowStart),
    ...describeTime('windowEnd', stop.windowEnd),
  ];
  if (stop.status === 'arrived') return [fillTemplate('stopArrived'), ...window];

  const latenessMin = stop.eta ? getLatenessMin(stop.eta, stop) : 0;
  const lateness = latenessMin > 0 ? [fillTemplate('stopLate', {duration: formatDuration(latenessMin)})] : [];
  return [...describeTime('stopEta', stop.eta), ...window, ...lateness];
}

export function describeNextStop(route: Route, now: Date, wording: Wording): string[] {
  const openStops = projectStopEtas(route, now).filter(isStopOpen);
  const [stop] = openStops;
  if (!stop) return [formatAnswerLine('paragraph', wording.fillTemplate('noRoute'))];

  const points = [
    ...listStopTimes(stop, wording),
    wording.fillTemplate('openStopCount', {count: openStops.length}),
  ];
  return [
    formatAnswerLine('paragraph', formatPlaceLabel(stop)),
    ...points.map(point => formatAnswerLine('point', point)),
  ];
}

function formatTollAmount(
  amount: number | null,
  isEstimate: boolean,
  {fillTemplate, formatMoney}: Wording,
): string {
  if (amount === null) return fillTemplate('unknownAmount');
  return isEstimate ? fillTemplate('estimatedAmount', {amount: formatMoney(amount)}) : formatMoney(amount);
}

function describeToll({country, scheme, amount, isEstimate}: TollItem, wording: Wording): string {
  const name = [wording.formatCountry(country), scheme].filter(Boolean).join(', ');
  return formatAnswerLine('point', `${name}: ${formatTollAmount(amount, isEstimate, wording)}`);
}

export function describeTolls({plan}: Route, wording: Wording): string[] {
  const {fillTemplate} = wording;
  if (!plan) return [formatAnswerLine('paragraph', fillTemplate('noPlan'))];
  const {tolls} = plan.directions;
  if (tolls.length === 0) return [formatAnswerLine('paragraph', fillTemplate('noTolls'))];

  const amount = formatTollAmount(sumKnownTolls(tolls), hasEstimatedToll(tolls), wording);
  const isNetOfVat = getTollClass(plan.vehicle) === 'truck';
  return [
    formatAnswerLine(
      'paragraph',
      fillTemplate(hasUnknownToll(tolls) ? 'tollIncomplete' : 'tollTotal', {amount}),
    ),
    ...tolls.map(toll => describeToll(toll, wording)),
    ...(isNetOfVat ? [formatAnswerLine('paragraph', fillTemplate('tollNetOfVat'))] : []),
  ];
}
