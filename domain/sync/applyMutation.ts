import type {RouteRecord} from '../route';
import {recordPod, recordScan, removeScan} from './deliveryMutations';
import {MutationError, type Mutation, type MutationContext, type MutationEffect} from './mutation';
import {deleteOrder, saveOrder} from './orderMutations';
import {recordStopEvent, reportEtas, startRoute} from './progressMutations';
import {cancelRoute, createRoute, updateRoute} from './routeMutations';
import type {StopEdit} from './stopEdits';

function isFuelOrBreakEdit(route: RouteRecord, edit: StopEdit): boolean {
  const stop = edit.type === 'insertStop' ? edit.stop : route.stops.find(({id}) => id === edit.stopId);
  return stop?.kind === 'fuel' || stop?.kind === 'break';
}

function isFinishingActiveRoute({routes}: MutationContext, mutation: Mutation): boolean {
  const route = 'routeId' in mutation ? routes.get(mutation.routeId) : undefined;
  if (!route || route.startedAt === null) return false;
  if (mutation.type !== 'updateRoute') return true;
  const hasFieldEdits = Object.keys(mutation.fields).length > 0;
  return !hasFieldEdits && mutation.stopEdits.every(edit => isFuelOrBreakEdit(route, edit));
}

/** An expired team can still upload what was captured before the expiry, and finish a route that was under way. */
function requireWritableTeam(context: MutationContext, mutation: Mutation): void {
  const {trialExpiredAt, isBacklogClosed} = context;
  if (trialExpiredAt === null) return;
  const isCapturedInTrial = !isBacklogClosed && mutation.createdAt <= trialExpiredAt;
  if (!isCapturedInTrial && !isFinishingActiveRoute(context, mutation))
    throw new MutationError('trial_expired', `The team is read-only since trialEndsAt ${trialExpiredAt}`);
}

/** Returns what `mutation` changes, or throws a `MutationError`. The app and the server both call this. */
export function applyMutation(context: MutationContext, mutation: Mutation): MutationEffect {
  requireWritableTeam(context, mutation);
  switch (mutation.type) {
    case 'saveOrder':
      return saveOrder(context, mutation);
    case 'deleteOrder':
      return deleteOrder(context, mutation);
    case 'createRoute':
      return createRoute(context, mutation);
    case 'updateRoute':
      return updateRoute(context, mutation);
    case 'startRoute':
      return startRoute(context, mutation);
    case 'cancelRoute':
      return cancelRoute(context, mutation);
    case 'recordStopEvent':
      return recordStopEvent(context, mutation);
    case 'recordScan':
      return recordScan(context, mutation);
    case 'removeScan':
      return removeScan(context, mutation);
    case 'recordPod':
      return recordPod(context, mutation);
    case 'reportEtas':
      return reportEtas(context, mutation);
  }
}
