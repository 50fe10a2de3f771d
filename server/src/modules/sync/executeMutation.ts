import {isRouteLive, type RouteRecord} from '@domain/route';
import {applyMutation} from '@domain/sync/applyMutation';
import {MutationError, type Mutation, type MutationContext} from '@domain/sync/mutation';
import {getEarlierInstant, type Instant} from '@domain/time';
import {insertStopEvent} from '../routes/repository';
import {isTeamMember} from '../teams/members';
import {restoreRoutes} from './archive';
import type {TeamTransaction} from './changeLog';
import {loadMutationEntities, type LoadedEntities} from './loadEntities';
import {storeEffect, storeEtas} from './storeEffect';

export interface Author extends Pick<MutationContext, 'actor' | 'trialExpiredAt' | 'isBacklogClosed'> {
  /** Set for a former member. */
  removedAt?: Instant;
}

const PROOF_TYPES: Mutation['type'][] = ['recordStopEvent', 'recordScan', 'removeScan', 'recordPod'];

function requireEarlierProof({type, createdAt}: Mutation, removedAt: Instant): void {
  if (!PROOF_TYPES.includes(type) || createdAt > removedAt)
    throw new MutationError('team_required', `Only proof from before removedAt ${removedAt} is accepted`);
}

/** The app's copies of the fleet and the team may be out of date, so only the server checks these references. */
async function requireReferences(
  {db, teamId}: TeamTransaction,
  previous: LoadedEntities,
  route: RouteRecord,
): Promise<void> {
  const {id, vehicleId, driverId} = route;
  if (!previous.vehicles.has(vehicleId))
    throw new MutationError('vehicle_not_found', `vehicleId ${vehicleId} does not exist`);
  const isNewDriver = driverId !== null && driverId !== previous.routes.get(id)?.driverId;
  if (isNewDriver && !(await isTeamMember(db, teamId, driverId)))
    throw new MutationError('driver_not_found', `driverId ${driverId} is not a member of the team`);
}

/**
 * Applies and stores one mutation, or throws a `MutationError` before any write.
 * Returns the route IDs to pass to `processPlanRequests` after the commit.
 */
export async function executeMutation(
  transaction: TeamTransaction,
  author: Author,
  clientMutation: Mutation,
): Promise<string[]> {
  const {db, teamId, now} = transaction;
  const mutation = {
    ...clientMutation,
    createdAt: getEarlierInstant(clientMutation.createdAt, now.toISOString()),
  };
  if (author.removedAt) requireEarlierProof(mutation, author.removedAt);
  const entities = await loadMutationEntities(transaction, mutation);
  const effect = applyMutation({...entities, ...author}, mutation);
  if (mutation.type === 'reportEtas') {
    await storeEtas(transaction, effect);
    return [];
  }
  if (mutation.type === 'createRoute' || mutation.type === 'updateRoute') {
    for (const route of effect.routes ?? []) await requireReferences(transaction, entities, route);
  }

  // A phone that has been offline for months can change an archived route.
  const closedRouteIds = [...entities.routes.values()].filter(route => !isRouteLive(route)).map(({id}) => id);
  await restoreRoutes(transaction, closedRouteIds);
  if (mutation.type === 'recordStopEvent') await insertStopEvent(db, teamId, author.actor.id, mutation);
  return storeEffect(transaction, entities, effect);
}
