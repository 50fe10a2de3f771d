import {formatAnswerLine} from '@domain/chat';
import type {Route} from '@domain/route';
import {getSuggestedQuestion} from '../knowledge/languageFile';
import {
  isRouteTopic,
  TOPIC_IDS,
  TOPICS,
  type ArticleId,
  type RouteTopicId,
  type TopicId,
} from '../knowledge/topics';
import {findCurrentRoute, type AnswerContext} from './answerContext';
import {describeNextBreak} from './breakCalculation';
import {describeCheapestFuel} from './cheapestFuel';
import {describeNextStop, describeTolls} from './routeFacts';
import type {Wording} from './wording';

const RELATED_TOPIC_COUNT = 2;
const DEFAULT_SUGGESTION_IDS: TopicId[] = ['breaks', 'bansOverview', 'warningLights', 'nextStop'];

export function listSources(topicId: TopicId): string[] {
  return (TOPICS[topicId].sources ?? []).map(source => formatAnswerLine('source', source));
}

export function describeArticle(articleId: ArticleId, {file}: Wording): string[] {
  const {title, summary, points} = file.articles[articleId];
  return [
    formatAnswerLine('title', title),
    formatAnswerLine('paragraph', summary),
    ...points.map(point => formatAnswerLine('point', point)),
    ...listSources(articleId),
  ];
}

export async function describeRouteTopic(
  topicId: RouteTopicId,
  route: Route | null,
  context: AnswerContext,
): Promise<string[]> {
  const {dependencies, wording} = context;
  const title = formatAnswerLine('title', wording.file.routeTopics[topicId].title);
  if (!route) return [title, formatAnswerLine('paragraph', wording.fillTemplate('noRoute'))];
  switch (topicId) {
    case 'nextStop':
      return [title, ...describeNextStop(route, dependencies.clock.getNow(), wording)];
    case 'routeTolls':
      return [title, ...describeTolls(route, wording)];
    case 'cheapestFuel':
      return [title, ...(await describeCheapestFuel(route, context))];
  }
}

function suggestTopics(topicIds: TopicId[], {file}: Wording): string[] {
  return topicIds.map(topicId => formatAnswerLine('suggestion', getSuggestedQuestion(file, topicId)));
}

/** Returns the topics that follow `topicId` in its category, cyclically. */
function listRelatedTopics(topicId: TopicId): TopicId[] {
  const siblingIds = TOPIC_IDS.filter(siblingId => TOPICS[siblingId].category === TOPICS[topicId].category);
  const index = siblingIds.indexOf(topicId);
  return [...siblingIds.slice(index + 1), ...siblingIds.slice(0, index)].slice(0, RELATED_TOPIC_COUNT);
}

function declineQuestion({interpretation: {candidateIds}, wording}: AnswerContext): string[] {
  const hasCandidates = candidateIds.length > 0;
  return [
    formatAnswerLine('paragraph', wording.fillTemplate(hasCandidates ? 'uncertainMatch' : 'noMatch')),
    ...suggestTopics(hasCandidates ? candidateIds : DEFAULT_SUGGESTION_IDS, wording),
  ];
}

/** Returns the lines of the answer that needs no language model. */
export async function composeKnowledgeAnswer(context: AnswerContext): Promise<string[]> {
  const {interpretation, wording} = context;
  const {drivenMin, topicId} = interpretation;
  if (drivenMin !== null)
    return [...describeNextBreak(drivenMin, wording), ...suggestTopics(listRelatedTopics('breaks'), wording)];
  if (topicId === null) return declineQuestion(context);

  const lines = isRouteTopic(topicId)
    ? await describeRouteTopic(topicId, await findCurrentRoute(context), context)
    : describeArticle(topicId, wording);
  return [...lines, ...suggestTopics(listRelatedTopics(topicId), wording)];
}
