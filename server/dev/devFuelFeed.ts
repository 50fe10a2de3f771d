import {formatInstant, MINUTE_MS, type Clock} from '@domain/time';
import {getUtcOffsetMs} from '@domain/timeZone';
import type {Dependencies} from '../src/dependencies';
import {fuelPollingJob, pollFuelFeeds} from '../src/modules/fuel/prices/pollFuelFeeds';
import type {DevFeed} from './devFeedClient';
import {runWithJobLock} from './jobLock';
import {FUEL_STATIONS} from './sample-region/landmarks';

const FEED_URL = 'http://simulator.invalid/fuel.xml';

// The station in Salmhausen reports no price.
const SAMPLE_PRICES = [
  {station: FUEL_STATIONS.motorwayEastbound, diesel: 1.899, petrol: 2.019, ageMin: 8},
  {station: FUEL_STATIONS.motorwayWestbound, diesel: 1.879, petrol: 1.999, ageMin: 8},
  {station: FUEL_STATIONS.erlbruckTruckStop, diesel: 1.649, petrol: 1.769, ageMin: 12},
  {station: FUEL_STATIONS.erlbruckWest, diesel: 1.679, petrol: 1.749, ageMin: 35},
  {station: FUEL_STATIONS.tannstetten, diesel: 1.669, petrol: 1.789, ageMin: 21},
  {station: FUEL_STATIONS.eschenwang, diesel: 1.719, petrol: 1.819, ageMin: 190},
  {station: FUEL_STATIONS.ulmering, diesel: 1.749, petrol: 1.839, ageMin: 1500},
  {station: FUEL_STATIONS.hochaurach, diesel: 1.709, petrol: 1.799, ageMin: 47},
  {station: FUEL_STATIONS.sanktFlorach, diesel: 1.659, petrol: 1.629, ageMin: 75},
];

/** Formats the prices like the French XML feed. */
function formatFeed(now: Date): string {
  const stationElements = SAMPLE_PRICES.map(({station, diesel, petrol, ageMin}) => {
    const updatedAtMs = now.getTime() - ageMin * MINUTE_MS;
    const localTimeMs = updatedAtMs + getUtcOffsetMs(updatedAtMs, 'Europe/Paris');
    const localTime = formatInstant(localTimeMs).slice(0, 'YYYY-MM-DDThh:mm:ss'.length).replace('T', ' ');
    return `
      <pdv id="${station.osmId}" latitude="${station.lat * 100_000}" longitude="${station.lon * 100_000}">
        <prix nom="Gazole" id="1" maj="${localTime}" valeur="${diesel}"/>
        <prix nom="E10" id="5" maj="${localTime}" valeur="${petrol}"/>
      </pdv>`;
  });
  return `<?xml version="1.0" encoding="ISO-8859-1"?><pdv_liste>${stationElements.join('')}</pdv_liste>`;
}

export function createDevFuelFeed(clock: Clock): DevFeed {
  return {url: FEED_URL, getDocument: () => formatFeed(clock.getNow())};
}

/** Resolves once the stored prices are fresh at the clock's current time. */
export function refreshDevFuelPrices(dependencies: Dependencies): Promise<void> {
  return runWithJobLock(dependencies.db, fuelPollingJob, () => pollFuelFeeds(dependencies, [FEED_URL]));
}
