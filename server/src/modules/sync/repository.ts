import type {MutationResult} from '@domain/sync/protocol';
import type {Database} from '../../db/database';

export function findMutationResult(
  db: Database,
  teamId: string,
  mutationId: string,
): Promise<MutationResult | null> {
  return db.queryOptionalRow<MutationResult>(
    'SELECT id, error FROM mutation_results WHERE team_id = $1 AND id = $2',
    [teamId, mutationId],
  );
}

export async function insertMutationResult(
  db: Database,
  teamId: string,
  {id, error}: MutationResult,
): Promise<void> {
  await db.execute('INSERT INTO mutation_results (team_id, id, error) VALUES ($1, $2, $3)', [
    teamId,
    id,
    error,
  ]);
}
