import {z} from 'zod';
import {MAX_QUESTION_LENGTH, TOPIC_CATEGORIES} from '@domain/chat';
import {LOCALES} from '@domain/locale';
import {createTextSchema, idSchema, instantSchema, latLonSchema} from '../../http/schemas';

export const localeQuerySchema = z.object({
  locale: z.enum(LOCALES).optional().describe("The preferred language; defaults to the user's"),
});

export const chatRequestSchema = localeQuerySchema.extend({
  text: createTextSchema(MAX_QUESTION_LENGTH).min(1),
  exchangeId: idSchema.optional().describe('A retry repeats the ID, and replaces the earlier attempt'),
  position: latLonSchema.optional().describe('Where the search for fuel ahead starts'),
});

export type ChatRequest = z.output<typeof chatRequestSchema>;

const chatMessageSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    exchangeId: idSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    createdAt: instantSchema,
  })
  .meta({id: 'ChatMessage'});

export type ChatMessage = z.output<typeof chatMessageSchema>;

export const chatHistorySchema = z.object({messages: z.array(chatMessageSchema)});

const chatTopicSchema = z
  .object({id: z.string(), category: z.enum(TOPIC_CATEGORIES), title: z.string(), question: z.string()})
  .meta({id: 'ChatTopic'});

export type ChatTopic = z.output<typeof chatTopicSchema>;

export const chatTopicsSchema = z.object({topics: z.array(chatTopicSchema)});
