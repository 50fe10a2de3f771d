import {z} from 'zod';
import {MutationError, type Mutation} from '@domain/sync/mutation';
import type {MutationResult, Rejection} from '@domain/sync/protocol';
import {DatabaseUnavailableError} from '../../db/unavailableError';
import type {Dependencies} from '../../dependencies';
import type {Member} from '../../http/authentication';
import {createValidationError} from '../../http/errorHandler';
import {idSchema} from '../../http/schemas';
import type {Logger} from '../../logger';
import {processPlanRequests} from '../routes/planRequests';
import {runTeamTransaction, type TeamTransaction} from './changeLog';
import {executeMutation, type Author} from './executeMutation';
import {getRejectionStatus} from './rejectionStatus';
import {findMutationResult, insertMutationResult} from './repository';
import {mutationSchema, type ResponseResult} from './schemas';

interface Outcome extends MutationResult {
  unplannedRouteIds?: string[];
}

const identifiedSchema = z.object({id: idSchema});

function getRejection({code, message, details}: Rejection): Rejection {
  return {code, message, details};
}

async function executeOnce(
  transaction: TeamTransaction,
  author: Author,
  mutation: Mutation,
): Promise<Outcome> {
  const {db, teamId} = transaction;
  // Repeating an ETA report is harmless, and every moving vehicle sends one per minute.
  const isResultStored = mutation.type !== 'reportEtas';
  const storedResult = isResultStored && (await findMutationResult(db, teamId, mutation.id));
  if (storedResult) return storedResult;

  const outcome: Outcome = {id: mutation.id, error: null};
  try {
    outcome.unplannedRouteIds = await executeMutation(transaction, author, mutation);
  } catch (error) {
    if (!(error instanceof MutationError)) throw error;
    outcome.error = getRejection(error);
  }
  if (isResultStored) await insertMutationResult(db, teamId, outcome);
  return outcome;
}

/** A transient error fails the request, so that the app retries. Any other affects only its own mutation. */
async function executeInIsolation(
  transaction: TeamTransaction,
  author: Author,
  input: unknown,
  logger: Logger,
): Promise<Outcome> {
  const {data: mutation, error: parseError} = mutationSchema.safeParse(input);
  if (parseError) {
    const id = identifiedSchema.safeParse(input).data?.id ?? null;
    return {id, error: getRejection(createValidationError(parseError))};
  }
  try {
    return await transaction.db.runTransaction(db => executeOnce({...transaction, db}, author, mutation));
  } catch (error) {
    if (error instanceof DatabaseUnavailableError) throw error;
    logger.error({err: error, mutationId: mutation.id, type: mutation.type}, 'Mutation failed');
    return {id: mutation.id, error: {code: 'internal_error', message: 'Unexpected server error'}};
  }
}

/** Applies `mutations` in order under the team's lock, then calculates the plans that they have made necessary. */
export async function pushMutations(
  dependencies: Dependencies,
  {team, user, removedAt}: Member,
  {deviceId, mutations}: {deviceId: string; mutations: readonly unknown[]},
): Promise<ResponseResult[]> {
  if (mutations.length === 0) return [];
  const author = {
    actor: user,
    removedAt,
    trialExpiredAt: team.subscriptionState === 'expired' ? team.trialEndsAt : null,
  };
  const logger = dependencies.logger.child({deviceId});

  const outcomes: Outcome[] = [];
  await runTeamTransaction(dependencies, team.id, async transaction => {
    for (const input of mutations)
      outcomes.push(await executeInIsolation(transaction, author, input, logger));
  });
  await processPlanRequests(
    dependencies,
    team.id,
    outcomes.flatMap(outcome => outcome.unplannedRouteIds ?? []),
  );
  return outcomes.map(({id, error}) => ({
    id,
    error: error && {...error, status: getRejectionStatus(error.code)},
  }));
}
