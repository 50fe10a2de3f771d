import {randomUUID} from 'node:crypto';
import {getItem} from '@domain/arrays';
import {formatAnswerLine} from '@domain/chat';
import type {Locale} from '@domain/locale';
import {MINUTE_MS} from '@domain/time';
import type {Dependencies} from '../../dependencies';
import type {Member} from '../../http/authentication';
import {consumeRateLimit, type RateLimit} from '../../http/rateLimit';
import type {AnswerContext} from './answers/answerContext';
import {composeKnowledgeAnswer, listSources} from './answers/knowledgeAnswer';
import {createWording} from './answers/wording';
import {getLanguageFile, interpretQuestion} from './knowledge/knowledgeBase';
import {getSuggestedQuestion, getTopicText} from './knowledge/languageFile';
import {TOPIC_IDS, TOPICS} from './knowledge/topics';
import type {LanguageModel} from './model/languageModel';
import {composePrompt} from './model/prompt';
import {deleteOldExchanges, insertAnswer, upsertQuestion} from './repository';
import type {ChatRequest, ChatTopic} from './schemas';
import type {TextStream} from './textStream';

export const MAX_STORED_EXCHANGE_COUNT = 50;
const QUESTION_RATE_LIMIT: RateLimit = {name: 'chat', maxAttemptCount: 60, windowMs: 5 * MINUTE_MS};

export function listChatTopics(locale: Locale): ChatTopic[] {
  const file = getLanguageFile(locale);
  const {title, examples} = file.calculation;
  return [
    {id: 'breakCalculation', category: 'drivingTime', title, question: getItem(examples, 0).question},
    ...TOPIC_IDS.map(id => ({
      id,
      category: TOPICS[id].category,
      title: getTopicText(file, id).title,
      question: getSuggestedQuestion(file, id),
    })),
  ];
}

/** Writes nothing when the model fails before its first text. */
async function writeModelAnswer(
  model: LanguageModel,
  question: string,
  context: AnswerContext,
  stream: TextStream,
) {
  const {dependencies, interpretation, wording} = context;
  const messages = await composePrompt(question, context);
  let closingLines = interpretation.topicId ? listSources(interpretation.topicId) : [];
  try {
    // PostgreSQL rejects NUL in text.
    for await (const piece of model.streamAnswer(messages, stream.signal))
      stream.writeText(piece.replaceAll('\0', ''));
  } catch (error) {
    if (!stream.signal.aborted) dependencies.logger.warn({err: error}, 'Language model failed');
    closingLines = [formatAnswerLine('interruption', wording.fillTemplate('interrupted'))];
  }
  if (stream.getText() !== '') stream.writeText(`\n${closingLines.join('')}`);
}

async function recordQuestion(
  dependencies: Dependencies,
  userId: string,
  request: ChatRequest,
): Promise<string> {
  const {db, clock} = dependencies;
  const {text, exchangeId = randomUUID()} = request;
  await consumeRateLimit(dependencies, QUESTION_RATE_LIMIT, userId);
  const questionId = await upsertQuestion(db, {
    userId,
    exchangeId,
    text,
    createdAt: clock.getNow().toISOString(),
  });
  await deleteOldExchanges(db, userId, MAX_STORED_EXCHANGE_COUNT);
  return questionId;
}

/** Stores the question and as much of the answer as was written to `stream`. */
export async function answerQuestion(
  dependencies: Dependencies,
  caller: Member,
  request: ChatRequest,
  stream: TextStream,
): Promise<void> {
  const {db, clock, languageModel} = dependencies;
  const questionId = await recordQuestion(dependencies, caller.user.id, request);
  const interpretation = interpretQuestion(request.text, request.locale ?? caller.user.locale);
  const wording = createWording(interpretation.locale);
  const context = {dependencies, caller, position: request.position, interpretation, wording};

  if (languageModel) await writeModelAnswer(languageModel, request.text, context, stream);
  if (stream.getText() === '') {
    if (stream.signal.aborted) return;
    for (const line of await composeKnowledgeAnswer(context)) stream.writeText(line);
  }
  stream.writeText(formatAnswerLine('note', wording.fillTemplate('legalNote')));
  await insertAnswer(db, questionId, stream.getText(), clock.getNow());
}
