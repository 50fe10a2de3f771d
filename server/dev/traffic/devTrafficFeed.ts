import type {LatLon} from '@domain/geometry';
import type {Clock} from '@domain/time';
import type {Dependencies} from '../../src/dependencies';
import {pollTrafficFeed, trafficPollingJob} from '../../src/modules/traffic/pollTrafficFeeds';
import type {DevFeed} from '../devFeedClient';
import {ROADWORKS_SECTION} from '../sample-region/landmarks';
import {formatSituationPublication, type SimulatedEvent} from './situationPublication';

/** Both methods resolve once routes reflect the change. */
export interface DevTrafficFeed extends DevFeed {
  addEvent(dependencies: Dependencies, kind: SimulatedEvent['kind'], points: LatLon[]): Promise<void>;
  /** Leaves only the standing roadworks of the sample region. */
  resetEvents(dependencies: Dependencies): Promise<void>;
}

const FEED_URL = 'http://simulator.invalid/traffic.xml';

/** Holds the polling job's lock, so that a scheduled poll cannot store an older document afterwards. */
function pollImmediately(dependencies: Dependencies): Promise<void> {
  return dependencies.db.runTransaction(async transaction => {
    await transaction.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [trafficPollingJob.name]);
    await pollTrafficFeed(dependencies, FEED_URL);
  });
}

export function createDevTrafficFeed(clock: Clock): DevTrafficFeed {
  const createRoadworks = (): SimulatedEvent => ({
    kind: 'roadworks',
    points: ROADWORKS_SECTION,
    createdAt: clock.getNow(),
  });
  let events = [createRoadworks()];

  return {
    url: FEED_URL,
    getDocument: () => formatSituationPublication(events, clock.getNow()),
    addEvent(dependencies, kind, points) {
      events.push({kind, points, createdAt: clock.getNow()});
      return pollImmediately(dependencies);
    },
    resetEvents(dependencies) {
      events = [createRoadworks()];
      return pollImmediately(dependencies);
    },
  };
}
