import type {Schemas} from '@/shared/api/types';

/** A question with its answer, which is empty until the first text arrives. */
export interface Exchange {
  id: string;
  question: string;
  answer: string;
}

export function groupMessages(messages: readonly Schemas['ChatMessage'][]): Exchange[] {
  const answersById = new Map(
    messages.filter(({role}) => role === 'assistant').map(({exchangeId, text}) => [exchangeId, text]),
  );
  return messages
    .filter(({role}) => role === 'user')
    .map(({exchangeId, text}) => ({
      id: exchangeId,
      question: text,
      answer: answersById.get(exchangeId) ?? '',
    }));
}

/** Replaces an earlier attempt with the same `id`. */
export function appendExchange(exchanges: readonly Exchange[], exchange: Exchange): Exchange[] {
  return [...exchanges.filter(({id}) => id !== exchange.id), exchange];
}
