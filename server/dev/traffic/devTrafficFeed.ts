import type {LatLon} from '@domain/geometry';
import type {Clock} from '@domain/time';
import type {Dependencies} from '../../src/dependencies';
import {pollTrafficFeed, trafficPollingJob} from '../../src/modules/traffic/pollTrafficFeeds';
import type {DevFeed} from '../devFeedClient';
import {runWithJobLock} from '../jobLock';
import {ROADWORKS_SECTION} from '../sample-region/landmarks';
import {formatSituationPublication, type SimulatedEvent} from './situationPublication';

/** Both methods resolve once routes reflect the change. */
export interface DevTrafficFeed extends DevFeed {
  addEvent(dependencies: Dependencies, kind: SimulatedEvent['kind'], points: LatLon[]): Promise<void>;
  /** Leaves only the standing roadworks of the sample region. */
  resetEvents(dependencies: Dependencies): Promise<void>;
}

const FEED_URL = 'http://simulator.invalid/traffic.xml';

function pollImmediately(dependencies: Dependencies): Promise<void> {
  return runWithJobLock(dependencies.db, trafficPollingJob, () => pollTrafficFeed(dependencies, FEED_URL));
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
