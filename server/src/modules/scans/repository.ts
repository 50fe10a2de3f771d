import type {Database} from '../../db/database';
import type {ScanFields} from './schemas';

interface NewScan {
  jpeg: Buffer;
  fields: ScanFields;
  confidence: number;
  createdAt: Date;
}

export function insertScan(db: Database, teamId: string, scan: NewScan): Promise<{id: string}> {
  return db.queryRow(
    `INSERT INTO invoice_scans (team_id, jpeg, fields, confidence, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [teamId, scan.jpeg, JSON.stringify(scan.fields), scan.confidence, scan.createdAt],
  );
}

export function findScanImage(db: Database, teamId: string, scanId: string): Promise<{jpeg: Buffer} | null> {
  return db.queryOptionalRow('SELECT jpeg FROM invoice_scans WHERE team_id = $1 AND id = $2', [
    teamId,
    scanId,
  ]);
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
