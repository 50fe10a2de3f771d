import {setImmediate} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import {getFeedId, redactFeedUrl} from '../../feeds/feedClient';
import {hashText} from '../../hash';
import type {Job} from '../../jobScheduler';
import {findActiveRegion, type Region} from '../../region/repository';
import {parseSituations, type SituationRecord} from './datex/parseSituations';
import {matchLocation} from './matching/matchLocation';
import * as repository from './repository';
import {MAX_LIVE_AGE_MS} from './trafficSnapshot';
import {getExpiryTimeMs} from './validity';

// A closure outlasts a feed outage, whereas a jam soon becomes wrong.
const UNCONFIRMED_CLOSURE_LIFETIME_MS = DAY_MS;

/** Matches one record at a time, so that route requests keep the rest of the engine's capacity. */
async function matchNewRecords(
  {db, clock, routingEngine}: Dependencies,
  region: Region,
  feedId: string,
  records: SituationRecord[],
) {
  const storedFingerprints = new Set(await repository.listFingerprints(db, feedId));
  const fingerprints: string[] = [];
  const newEvents: repository.StoredEvent[] = [];
  for (const {impact, location} of records) {
    if (!impact || !location || getExpiryTimeMs(impact.validity) <= clock.getNow().getTime()) continue;
    const fingerprint = hashText(JSON.stringify([region.version, impact, location])).toString('hex');
    fingerprints.push(fingerprint);
    if (!storedFingerprints.has(fingerprint)) {
      newEvents.push({fingerprint, impact, sections: await matchLocation(routingEngine, region, location)});
    }
    await setImmediate();
  }
  return {fingerprints, newEvents};
}

async function updateFeed(dependencies: Dependencies, region: Region, url: string): Promise<void> {
  const {db, clock, feedClient, logger} = dependencies;
  const feedId = getFeedId(url);
  const records = await parseSituations((await feedClient.fetchFeed(url)).toString());
  const {fingerprints, newEvents} = await matchNewRecords(dependencies, region, feedId, records);

  await db.runTransaction(async transaction => {
    await repository.markFeedAvailable(transaction, feedId, clock.getNow());
    // A publication is a complete snapshot, so a record that is missing from it has ended.
    const deletedCount = await repository.deleteOtherEvents(transaction, feedId, fingerprints);
    const insertedCount = await repository.insertEvents(transaction, feedId, newEvents);
    if (deletedCount + insertedCount > 0) await repository.renewFeedVersion(transaction, feedId);
  });

  logger.info(
    {
      feed: redactFeedUrl(url),
      recordCount: records.length,
      unlocatedCount: records.filter(record => !record.location).length,
      newCount: newEvents.length,
      unmatchedCount: newEvents.filter(event => event.sections.length === 0).length,
    },
    'Traffic feed updated',
  );
}

function recordFailure({db, clock}: Dependencies, feedId: string): Promise<void> {
  const nowMs = clock.getNow().getTime();
  return db.runTransaction(async transaction => {
    await repository.markFeedUnavailable(transaction, feedId);
    const deletedCount = await repository.deleteUnconfirmedEvents(transaction, feedId, {
      closure: new Date(nowMs - UNCONFIRMED_CLOSURE_LIFETIME_MS),
      delay: new Date(nowMs - MAX_LIVE_AGE_MS),
    });
    if (deletedCount > 0) await repository.renewFeedVersion(transaction, feedId);
  });
}

export async function pollTrafficFeed(dependencies: Dependencies, url: string): Promise<void> {
  const region = await findActiveRegion(dependencies.db);
  if (!region) return;
  try {
    await updateFeed(dependencies, region, url);
  } catch (error) {
    dependencies.logger.warn({err: error, feed: redactFeedUrl(url)}, 'Traffic feed update failed');
    await recordFailure(dependencies, getFeedId(url));
  }
}

export async function pollTrafficFeeds(dependencies: Dependencies): Promise<void> {
  const urls = dependencies.config.TRAFFIC_FEED_URLS;
  await repository.deleteOtherFeeds(dependencies.db, urls.map(getFeedId));
  for (const url of urls) await pollTrafficFeed(dependencies, url);
}

export const trafficPollingJob: Job = {
  name: 'pollTrafficFeeds',
  intervalMs: MINUTE_MS,
  run: pollTrafficFeeds,
};
