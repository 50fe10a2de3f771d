import {getLastItem} from '@domain/arrays';
import type {Actor} from '@domain/sync/mutation';
import {canDispatch} from '@domain/sync/permissions';
import type {EntityChanges, EntityType, SyncChanges, SyncResponse} from '@domain/sync/protocol';
import type {Database} from '../../db/database';
import {listOrders} from '../orders/repository';
import {listPods} from '../pods/repository';
import {listScanLists} from '../pods/scanListRepository';
import {listPlans} from '../routes/planRepository';
import {listRoutes} from '../routes/repository';
import {getLogPosition, listChanges, type LoggedChange, type LogPosition} from './changeLog';

type Page = Omit<SyncResponse, 'results'>;

/** Estimated compressed sizes, to which a plan adds its own. They keep a page small enough for a poor connection. */
const ENTITY_SIZES_KB: Record<EntityType, number> = {orders: 1, routes: 2, plans: 1, scanLists: 1, pods: 3};
export const MAX_PAGE_SIZE_KB = 500;
const MAX_PAGE_CHANGE_COUNT = 500;

/** A cursor is valid for one epoch and one visibility, so a change of role causes a full download. */
function formatCursor({epoch, prunedVersion, version}: LogPosition, viewerId: string | null): string {
  return `${epoch}:${viewerId ?? 'team'}:${prunedVersion}:${version}`;
}

/** Returns null for a cursor that the client cannot continue from. */
function parseCursorVersion(
  cursor: string | null,
  position: LogPosition,
  viewerId: string | null,
): number | null {
  const match = cursor?.match(/:(\d+):(\d+)$/);
  if (!match) return null;
  const prunedVersion = Number(match[1]);
  const version = Number(match[2]);
  // A download that began after the last pruning passes through pruned versions, but needs none of their tombstones.
  const hasMissedTombstones = version < position.prunedVersion && prunedVersion !== position.prunedVersion;
  const isIssued =
    version <= position.version && cursor === formatCursor({...position, prunedVersion, version}, viewerId);
  return isIssued && !hasMissedTombstones ? version : null;
}

function takePage(loggedChanges: LoggedChange[]): LoggedChange[] {
  let sizeKb = 0;
  const overflowIndex = loggedChanges.findIndex((change, index) => {
    if (change.isVisible) sizeKb += ENTITY_SIZES_KB[change.entityType] + change.planByteCount / 1000;
    return sizeKb > MAX_PAGE_SIZE_KB || index === MAX_PAGE_CHANGE_COUNT;
  });
  return overflowIndex === -1 ? loggedChanges : loggedChanges.slice(0, Math.max(1, overflowIndex));
}

async function loadChanges(
  db: Database,
  teamId: string,
  loggedChanges: LoggedChange[],
): Promise<SyncChanges> {
  async function loadEntities<Entity extends {id: string}>(
    entityType: EntityType,
    listEntities: (db: Database, teamId: string, ids: string[]) => Promise<Entity[]>,
  ): Promise<EntityChanges<Entity>> {
    const changes = loggedChanges.filter(change => change.entityType === entityType);
    const visibleIds = changes.filter(change => change.isVisible).map(change => change.entityId);
    const updated = await listEntities(db, teamId, visibleIds);
    const updatedIds = new Set(updated.map(entity => entity.id));
    return {updated, removedIds: changes.map(change => change.entityId).filter(id => !updatedIds.has(id))};
  }

  return {
    orders: await loadEntities('orders', listOrders),
    routes: await loadEntities('routes', listRoutes),
    plans: await loadEntities('plans', listPlans),
    scanLists: await loadEntities('scanLists', listScanLists),
    pods: await loadEntities('pods', listPods),
  };
}

async function readPage(
  db: Database,
  teamId: string,
  viewerId: string | null,
  cursor: string | null,
): Promise<Page> {
  const position = await getLogPosition(db, teamId);
  const cursorVersion = parseCursorVersion(cursor, position, viewerId);
  const query = {viewerId, afterVersion: cursorVersion ?? 0, limit: MAX_PAGE_CHANGE_COUNT + 1};
  const loggedChanges = await listChanges(db, teamId, query);
  const pageChanges = takePage(loggedChanges);
  const hasMore = pageChanges.length < loggedChanges.length;
  const version = hasMore ? getLastItem(pageChanges).version : position.version;
  return {
    changes: await loadChanges(db, teamId, pageChanges),
    cursor: formatCursor({...position, version}, viewerId),
    hasMore,
    isReset: cursorVersion === null,
  };
}

/** Returns the next page of what `actor` may see. It takes no lock, and costs one query when nothing has changed. */
export async function pullChanges(
  db: Database,
  teamId: string,
  actor: Actor,
  cursor: string | null,
): Promise<Page> {
  const viewerId = canDispatch(actor) ? null : actor.id;
  if (cursor === formatCursor(await getLogPosition(db, teamId), viewerId))
    return {changes: await loadChanges(db, teamId, []), cursor, hasMore: false, isReset: false};

  return db.runTransaction(async snapshot => {
    // One snapshot for the cursor, the log and the entities, so that they agree with each other.
    await snapshot.execute('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return readPage(snapshot, teamId, viewerId, cursor);
  });
}
