import {MAX_MUTATION_COUNT, type MutationResult} from '@domain/sync/protocol';
import {DAY_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import type {TeamTransaction} from './changeLog';

export const RESULT_RETENTION_MS = 30 * DAY_MS;

export function findMutationResult(
  {db, teamId}: TeamTransaction,
  mutationId: string,
): Promise<MutationResult | null> {
  return db.queryOptionalRow<MutationResult>(
    'SELECT id, error FROM mutation_results WHERE team_id = $1 AND id = $2',
    [teamId, mutationId],
  );
}

export async function insertMutationResult(
  {db, teamId, now}: TeamTransaction,
  senderHash: Buffer,
  {id, error}: MutationResult,
): Promise<void> {
  await db.execute(
    'INSERT INTO mutation_results (team_id, id, error, sender_hash, received_at) VALUES ($1, $2, $3, $4, $5)',
    [teamId, id, error, senderHash, now],
  );
}

/**
 * A phone sends its queue in order, and repeats a batch until it has stored the results. However long it has been
 * offline, it can therefore repeat only its latest `MAX_MUTATION_COUNT` mutations, whose results are kept.
 */
export async function pruneMutationResults({db, clock}: Dependencies): Promise<void> {
  await db.execute(
    `DELETE FROM mutation_results WHERE (team_id, id) IN (
       SELECT team_id, id FROM (
         SELECT team_id, id, received_at,
           rank() OVER (PARTITION BY team_id, sender_hash ORDER BY received_at DESC) AS age_rank
         FROM mutation_results WHERE sender_hash IS NOT NULL
       ) AS ranked WHERE age_rank > $1 AND received_at <= $2)`,
    [MAX_MUTATION_COUNT, new Date(clock.getNow().getTime() - RESULT_RETENTION_MS)],
  );
}
