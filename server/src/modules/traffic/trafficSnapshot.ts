import {MINUTE_MS} from '@domain/time';
import {createBoundsIndex, type BoundsIndex} from '../../bounds';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {getFeedId} from '../../feeds/feedClient';
import {listFeeds, listMatchedEvents} from './repository';
import type {AffectedSection, TrafficEvent} from './trafficEvent';

export interface TrafficSnapshot {
  /** Whether the latest poll of every configured feed succeeded and is recent. */
  isLive: boolean;
  nowMs: number;
  sections: BoundsIndex<AffectedSection>;
}

export const MAX_LIVE_AGE_MS = 15 * MINUTE_MS;

const indexCache = new WeakMap<
  Database,
  {version: string; sections: Promise<BoundsIndex<AffectedSection>>}
>();

export function indexEvents(events: readonly TrafficEvent[]): BoundsIndex<AffectedSection> {
  return createBoundsIndex(
    events.flatMap(({impact, sections}) => sections.map(section => ({...impact, ...section}))),
  );
}

/** Concurrent requests share one load per `version`. */
function loadSections(db: Database, version: string): Promise<BoundsIndex<AffectedSection>> {
  const cachedIndex = indexCache.get(db);
  if (cachedIndex?.version === version) return cachedIndex.sections;
  const sections = listMatchedEvents(db).then(indexEvents);
  indexCache.set(db, {version, sections});
  sections.catch(() => indexCache.delete(db));
  return sections;
}

export async function getTrafficSnapshot({
  config,
  clock,
  db,
}: Pick<Dependencies, 'config' | 'clock' | 'db'>): Promise<TrafficSnapshot> {
  const nowMs = clock.getNow().getTime();
  if (config.TRAFFIC_FEED_URLS.length === 0) return {isLive: false, nowMs, sections: indexEvents([])};

  const feeds = await listFeeds(db);
  const liveFeedIds = feeds
    .filter(feed => feed.isAvailable && nowMs - Date.parse(feed.succeededAt) <= MAX_LIVE_AGE_MS)
    .map(feed => feed.id);
  return {
    isLive: config.TRAFFIC_FEED_URLS.every(url => liveFeedIds.includes(getFeedId(url))),
    nowMs,
    sections: await loadSections(db, feeds.map(feed => feed.version).join()),
  };
}
