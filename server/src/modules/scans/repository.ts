import type {Database} from '../../db/database';
import type {ScanFields} from './schemas';

interface NewScan {
  jpeg: Buffer;
  fields: ScanFields;
  confidence: number;
  createdBy: string;
  createdAt: Date;
}

export function insertScan(db: Database, teamId: string, scan: NewScan): Promise<{id: string}> {
  return db.queryRow(
    `INSERT INTO invoice_scans (team_id, jpeg, fields, confidence, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [teamId, scan.jpeg, JSON.stringify(scan.fields), scan.confidence, scan.createdBy, scan.createdAt],
  );
}

/**
 * `viewerId` null finds any scan of the team. Otherwise the viewer must have created the scan, or see an order that
 * the scan's creator made from it. Other orders do not count, because anyone can set `sourceScanId` on their own.
 */
export function findScanImage(
  db: Database,
  teamId: string,
  scanId: string,
  viewerId: string | null,
): Promise<{jpeg: Buffer} | null> {
  return db.queryOptionalRow(
    `SELECT jpeg FROM invoice_scans AS scan
     WHERE team_id = $1 AND id = $2 AND ($3::uuid IS NULL OR $3 = created_by OR EXISTS (
       SELECT FROM orders JOIN sync_changes USING (team_id)
       WHERE team_id = $1 AND entity_type = 'orders' AND entity_id = orders.id AND $3 = ANY(viewer_ids)
         AND record ->> 'sourceScanId' = scan.id::text AND record ->> 'createdBy' = scan.created_by::text
     ))`,
    [teamId, scanId, viewerId],
  );
}

/** A deleted order keeps its scan, because the deletion can be undone. */
export async function deleteUnconfirmedScans(db: Database, maxCreatedAt: Date): Promise<void> {
  await db.execute(
    `DELETE FROM invoice_scans AS scan
     WHERE created_at <= $1 AND NOT EXISTS (
       SELECT FROM orders WHERE team_id = scan.team_id AND record ->> 'sourceScanId' = scan.id::text
     )`,
    [maxCreatedAt],
  );
}
