import type {Pod} from '@domain/pod';
import type {Database} from '../../db/database';

interface PodRow {
  record: Omit<Pod, 'capturedBy' | 'pendingPhotoIds'>;
  capturedBy: string | null;
  storedPhotoIds: string[];
}

export interface PhotoAddress {
  podId: string;
  photoId: string;
}

const POD_COLUMNS = `record, captured_by AS "capturedBy",
  ARRAY(SELECT id FROM pod_photos WHERE team_id = pods.team_id AND pod_id = pods.id) AS "storedPhotoIds"`;

function convertToPod({record, capturedBy, storedPhotoIds}: PodRow): Pod {
  return {...record, capturedBy, pendingPhotoIds: record.photoIds.filter(id => !storedPhotoIds.includes(id))};
}

export async function listPods(db: Database, teamId: string, podIds: string[]): Promise<Pod[]> {
  if (podIds.length === 0) return [];
  const rows = await db.queryRows<PodRow>(
    `SELECT ${POD_COLUMNS} FROM pods WHERE team_id = $1 AND id = ANY($2)`,
    [teamId, podIds],
  );
  return rows.map(convertToPod);
}

export async function listRoutePods(db: Database, teamId: string, routeId: string): Promise<Pod[]> {
  const rows = await db.queryRows<PodRow>(
    `SELECT ${POD_COLUMNS} FROM pods WHERE team_id = $1 AND route_id = $2`,
    [teamId, routeId],
  );
  return rows.map(convertToPod);
}

export async function insertPod(
  db: Database,
  teamId: string,
  {capturedBy, pendingPhotoIds, ...record}: Pod,
  receivedAt: Date,
): Promise<void> {
  await db.execute(
    'INSERT INTO pods (team_id, id, route_id, captured_by, received_at, record) VALUES ($1, $2, $3, $4, $5, $6)',
    [teamId, record.id, record.routeId, capturedBy, receivedAt, record],
  );
}

/** Keeps the first upload of a photo. */
export async function insertPhoto(
  db: Database,
  teamId: string,
  {podId, photoId}: PhotoAddress,
  jpeg: Buffer,
): Promise<void> {
  await db.execute(
    'INSERT INTO pod_photos (team_id, pod_id, id, jpeg) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [teamId, podId, photoId, jpeg],
  );
}

export async function findPhoto(
  db: Database,
  teamId: string,
  {podId, photoId}: PhotoAddress,
): Promise<Buffer | null> {
  const row = await db.queryOptionalRow<{jpeg: Buffer}>(
    'SELECT jpeg FROM pod_photos WHERE team_id = $1 AND pod_id = $2 AND id = $3',
    [teamId, podId, photoId],
  );
  return row?.jpeg ?? null;
}

export async function findDriverName(db: Database, teamId: string, podId: string): Promise<string | null> {
  const row = await db.queryOptionalRow<{name: string}>(
    'SELECT display_name AS name FROM pods JOIN users ON users.id = captured_by WHERE pods.team_id = $1 AND pods.id = $2',
    [teamId, podId],
  );
  return row?.name ?? null;
}
