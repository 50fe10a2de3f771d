import {splitIntoBatches} from '@domain/arrays';
import {MINUTE_MS} from '@domain/time';
import type {Dependencies} from '../../../dependencies';
import {getFeedId, redactFeedUrl} from '../../../feeds/feedClient';
import type {Job} from '../../../jobScheduler';
import {deleteSourcePrices, upsertPrices} from '../repository';
import {BATCH_REPORT_COUNT, matchStations} from './matchStations';
import {isItalianStationFile, parseFeed} from './parseFeed';
import {isFutureDated, isPlausiblePrice, type PriceReport} from './priceReport';

// The Spanish service selects between XML and JSON by this header.
const ACCEPTED_MEDIA_TYPES = 'application/json, */*;q=0.5';

async function storeReports({db, clock, logger}: Dependencies, url: string, reports: PriceReport[]) {
  if (reports.length === 0) throw new Error('The feed has no station with coordinates');
  const now = clock.getNow();
  const matches = await matchStations(db, 'fuel', reports);

  // A feed is a complete snapshot, so a price that is missing from it is withdrawn.
  await db.runTransaction(async transaction => {
    await deleteSourcePrices(transaction, getFeedId(url));
    for (const batch of splitIntoBatches([...matches], BATCH_REPORT_COUNT)) {
      const prices = batch
        .flatMap(([report, {osmType, osmId}]) => report.prices.map(price => ({...price, osmType, osmId})))
        .filter(price => isPlausiblePrice(price) && !isFutureDated(price.updatedAt, now));
      await upsertPrices(transaction, getFeedId(url), prices);
    }
  });
  logger.info(
    {feed: redactFeedUrl(url), stationCount: reports.length, matchedCount: matches.size},
    'Fuel feed updated',
  );
}

/** A feed that fails keeps its stored prices and does not affect the others. */
export async function pollFuelFeeds(dependencies: Dependencies, urls: readonly string[]): Promise<void> {
  const {feedClient, logger} = dependencies;
  const logFailure = (url: string, error: unknown) =>
    logger.warn({err: error, feed: redactFeedUrl(url)}, 'Fuel feed update failed');

  const bodiesByUrl = new Map<string, Buffer>();
  async function downloadFeed(url: string): Promise<void> {
    try {
      bodiesByUrl.set(url, await feedClient.fetchFeed(url, ACCEPTED_MEDIA_TYPES));
    } catch (error) {
      logFailure(url, error);
    }
  }
  await Promise.all(urls.map(downloadFeed));

  const italianStationFile = [...bodiesByUrl.values()].find(isItalianStationFile);
  for (const [url, body] of bodiesByUrl) {
    if (body === italianStationFile) continue;
    try {
      await storeReports(dependencies, url, await parseFeed(body, italianStationFile));
    } catch (error) {
      logFailure(url, error);
    }
  }
}

export const fuelPollingJob: Job = {
  name: 'pollFuelFeeds',
  intervalMs: 15 * MINUTE_MS,
  run: dependencies => pollFuelFeeds(dependencies, dependencies.config.FUEL_FEED_URLS),
};
