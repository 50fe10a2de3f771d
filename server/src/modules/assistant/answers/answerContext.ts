import type {LatLon} from '@domain/geometry';
import type {Route} from '@domain/route';
import type {Dependencies} from '../../../dependencies';
import type {Member} from '../../../http/authentication';
import {listLiveRoutes} from '../../routes/repository';
import {getVisibleRoute} from '../../routes/service';
import type {Interpretation} from '../knowledge/knowledgeBase';
import type {Wording} from './wording';

export interface AnswerContext {
  dependencies: Dependencies;
  caller: Member;
  position: LatLon | undefined;
  interpretation: Interpretation;
  wording: Wording;
}

/** Returns the route that the caller started last, or else the one of theirs that starts first. */
export async function findCurrentRoute({dependencies: {db}, caller}: AnswerContext): Promise<Route | null> {
  const routes = await listLiveRoutes(db, caller.team.id, {driverId: caller.user.id});
  const [route] = routes.sort(
    (first, second) =>
      (second.startedAt ?? '').localeCompare(first.startedAt ?? '') ||
      first.startAt.localeCompare(second.startAt),
  );
  return route ? getVisibleRoute(db, caller, route.id) : null;
}
