import type {Database} from '../../db/database';
import type {ChatMessage} from './schemas';

export function listChatMessages(db: Database, userId: string): Promise<ChatMessage[]> {
  return db.queryRows<ChatMessage>(
    `SELECT id, user_id AS "userId", exchange_id AS "exchangeId", role, text, created_at AS "createdAt"
     FROM chat_messages WHERE user_id = $1 ORDER BY sequence_number`,
    [userId],
  );
}

/** Returns answered questions, newest first. */
export function listRecentExchanges(
  db: Database,
  userId: string,
  maxCount: number,
): Promise<{question: string; answer: string}[]> {
  return db.queryRows(
    `SELECT question.text AS question, answer.text AS answer
     FROM chat_messages question JOIN chat_messages answer USING (user_id, exchange_id)
     WHERE user_id = $1 AND question.role = 'user' AND answer.role = 'assistant'
     ORDER BY question.sequence_number DESC LIMIT $2`,
    [userId, maxCount],
  );
}

/** Replaces an earlier attempt with the same `exchangeId`, and returns a new message ID. */
export async function upsertQuestion(
  db: Database,
  {userId, exchangeId, text, createdAt}: Omit<ChatMessage, 'id' | 'role'>,
): Promise<string> {
  const {id} = await db.queryRow<{id: string}>(
    `WITH earlier_answer AS (
       DELETE FROM chat_messages WHERE user_id = $1 AND exchange_id = $2 AND role = 'assistant'
     )
     INSERT INTO chat_messages (user_id, exchange_id, role, text, created_at) VALUES ($1, $2, 'user', $3, $4)
     ON CONFLICT (user_id, exchange_id, role)
       DO UPDATE SET id = DEFAULT, sequence_number = DEFAULT, text = $3, created_at = $4
     RETURNING id`,
    [userId, exchangeId, text, createdAt],
  );
  return id;
}

/** Stores nothing when the question has been deleted or replaced in the meantime. */
export async function insertAnswer(
  db: Database,
  questionId: string,
  text: string,
  createdAt: Date,
): Promise<void> {
  await db.execute(
    `INSERT INTO chat_messages (user_id, exchange_id, role, text, created_at)
     SELECT user_id, exchange_id, 'assistant', $2, $3 FROM chat_messages WHERE id = $1
     ON CONFLICT (user_id, exchange_id, role) DO UPDATE SET text = $2, created_at = $3`,
    [questionId, text, createdAt],
  );
}

export async function deleteOldExchanges(db: Database, userId: string, keptCount: number): Promise<void> {
  await db.execute(
    `DELETE FROM chat_messages WHERE user_id = $1 AND exchange_id NOT IN (
       SELECT exchange_id FROM chat_messages WHERE user_id = $1 AND role = 'user'
       ORDER BY sequence_number DESC LIMIT $2
     )`,
    [userId, keptCount],
  );
}

export async function deleteChatMessages(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM chat_messages WHERE user_id = $1', [userId]);
}
