import fs from 'node:fs';
import path from 'node:path';
import {getItem} from '@domain/arrays';
import type {Locale} from '@domain/locale';
import type englishFile from '../../../../knowledge/en.json';
import {SERVER_DIRECTORY} from '../../../paths';
import {isRouteTopic, type TopicId} from './topics';

/** Everything in the assistant that depends on a language. */
export type LanguageFile = typeof englishFile;

export interface TopicText {
  title: string;
  summary?: string;
  points?: string[];
  questions: string[];
  /** A question that contains all words of one entry is almost certainly about the topic. */
  terms: string;
  /** Words that support a match, but also occur in other contexts. */
  keywords: string;
}

export function readLanguageFile(locale: Locale): LanguageFile {
  const filePath = path.join(SERVER_DIRECTORY, 'knowledge', `${locale}.json`);
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as LanguageFile;
}

/** Splits at a comma and a space, so that an entry can contain a decimal comma. */
export function splitList(list: string): string[] {
  return list.split(', ').filter(entry => entry.trim() !== '');
}

export function getTopicText(file: LanguageFile, topicId: TopicId): TopicText {
  return isRouteTopic(topicId) ? file.routeTopics[topicId] : file.articles[topicId];
}

export function getSuggestedQuestion(file: LanguageFile, topicId: TopicId): string {
  return getItem(getTopicText(file, topicId).questions, 0);
}
