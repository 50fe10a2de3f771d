import {z} from 'zod';
import {MutationError, type Mutation} from '@domain/sync/mutation';
import type {MutationResult, Rejection} from '@domain/sync/protocol';
import {DatabaseUnavailableError} from '../../db/unavailableError';
import type {Dependencies} from '../../dependencies';
import {hashText} from '../../hash';
import type {Member} from '../../http/authentication';
import {createValidationError} from '../../http/errorHandler';
import {idSchema} from '../../http/schemas';
import type {Logger} from '../../logger';
import {processPlanRequests} from '../routes/planRequests';
import {addToBacklog, isBacklogClosed} from './backlog';
import {runTeamTransaction, type TeamTransaction} from './changeLog';
import {executeMutation, type Author} from './executeMutation';
import {findMutationResult, insertMutationResult} from './mutationResults';
import {getRejectionStatus} from './rejectionStatus';
import {mutationSchema, type ResponseResult} from './schemas';

interface Outcome extends MutationResult {
  unplannedRouteIds?: string[];
  /** Neither a repetition nor an ETA report. */
  isNewWork?: boolean;
}

interface Batch {
  deviceId: string;
  mutations: readonly unknown[];
}

interface Sender extends Author {
  /** Identifies the queue of one user on one phone. */
  senderHash: Buffer;
}

const identifiedSchema = z.object({id: idSchema});

function getRejection({code, message, details}: Rejection): Rejection {
  return {code, message, details};
}

async function executeOnce(
  transaction: TeamTransaction,
  sender: Sender,
  mutation: Mutation,
): Promise<Outcome> {
  // Repeating an ETA report is harmless, and every moving vehicle sends one per minute.
  const isResultStored = mutation.type !== 'reportEtas';
  const storedResult = isResultStored && (await findMutationResult(transaction, mutation.id));
  if (storedResult) return storedResult;

  const outcome: Outcome = {id: mutation.id, error: null, isNewWork: isResultStored};
  try {
    outcome.unplannedRouteIds = await executeMutation(transaction, sender, mutation);
  } catch (error) {
    if (!(error instanceof MutationError)) throw error;
    outcome.error = getRejection(error);
  }
  if (isResultStored) await insertMutationResult(transaction, sender.senderHash, outcome);
  return outcome;
}

/** A transient error fails the request, so that the app retries. Any other affects only its own mutation. */
async function executeInIsolation(
  transaction: TeamTransaction,
  sender: Sender,
  input: unknown,
  logger: Logger,
): Promise<Outcome> {
  const {data: mutation, error: parseError} = mutationSchema.safeParse(input);
  if (parseError) {
    const id = identifiedSchema.safeParse(input).data?.id ?? null;
    return {id, error: getRejection(createValidationError(parseError))};
  }
  try {
    return await transaction.db.runTransaction(db => executeOnce({...transaction, db}, sender, mutation));
  } catch (error) {
    if (error instanceof DatabaseUnavailableError) throw error;
    logger.error({err: error, mutationId: mutation.id, type: mutation.type}, 'Mutation failed');
    return {id: mutation.id, error: {code: 'internal_error', message: 'Unexpected server error'}};
  }
}

async function loadSender({db}: TeamTransaction, member: Member, deviceId: string): Promise<Sender> {
  const {team, user, removedAt} = member;
  const sender = {actor: user, removedAt, senderHash: hashText(`${user.id}:${deviceId}`)};
  if (team.subscriptionState !== 'expired') return {...sender, trialExpiredAt: null};
  return {
    ...sender,
    trialExpiredAt: team.trialEndsAt,
    isBacklogClosed: await isBacklogClosed(db, member, deviceId),
  };
}

/** Applies the mutations in order under the team's lock, then calculates the plans that they have made necessary. */
export async function pushMutations(
  dependencies: Dependencies,
  member: Member,
  batch: Batch,
): Promise<ResponseResult[]> {
  if (batch.mutations.length === 0) return [];
  const {team} = member;
  const logger = dependencies.logger.child({deviceId: batch.deviceId});

  const outcomes: Outcome[] = [];
  await runTeamTransaction(dependencies, team.id, async transaction => {
    const sender = await loadSender(transaction, member, batch.deviceId);
    for (const input of batch.mutations)
      outcomes.push(await executeInIsolation(transaction, sender, input, logger));
    const newWorkCount = outcomes.filter(outcome => outcome.isNewWork).length;
    if (sender.trialExpiredAt !== null && !sender.isBacklogClosed)
      await addToBacklog(transaction.db, member, batch.deviceId, newWorkCount);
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
