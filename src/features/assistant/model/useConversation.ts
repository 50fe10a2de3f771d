import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {PERSISTED_QUERY_OPTIONS} from '@/shared/api/queryClient';
import {useApi} from '@/shared/api/useApi';
import {useLocale} from '@/shared/i18n/useLocale';
import {appendExchange, groupMessages, type Exchange} from './exchange';
import {requestAnswer} from './requestAnswer';
import {useRoutePosition} from './useRoutePosition';

const HISTORY_QUERY_KEY = ['chatHistory'];

/** An exchange that is streaming, or that has failed and so may be unknown to the server. */
interface Attempt {
  exchange: Exchange;
  error: unknown;
}

/** `exchanges` is undefined until the history loads from storage or from the server. */
export function useConversation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const locale = useLocale();
  const getPosition = useRoutePosition();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const history = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: HISTORY_QUERY_KEY,
    queryFn: async ({signal}) => groupMessages((await api.get('/chat/messages', {signal})).messages),
  });

  function updateHistory(getExchanges: (exchanges: Exchange[]) => Exchange[]): void {
    // A download that started earlier would overwrite the change.
    void queryClient.cancelQueries({queryKey: HISTORY_QUERY_KEY});
    queryClient.setQueryData<Exchange[]>(HISTORY_QUERY_KEY, (exchanges = []) => getExchanges(exchanges));
  }

  async function sendQuestion(id: string, question: string): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    let exchange = {id, question, answer: ''};
    let error: unknown = null;

    function showAnswer(answer: string): void {
      // axios throttles progress events, so one can follow the end of the request.
      if (controllerRef.current !== controller) return;
      exchange = {id, question, answer};
      setAttempt({exchange, error: null});
    }

    showAnswer('');
    try {
      const body = {exchangeId: id, text: question, locale, position: getPosition()};
      showAnswer(await requestAnswer(api, body, showAnswer, controller.signal));
    } catch (requestError) {
      if (!controller.signal.aborted) error = requestError;
    }
    controllerRef.current = null;
    updateHistory(exchanges => appendExchange(exchanges, exchange));
    setAttempt(error ? {exchange, error} : null);
  }

  async function deleteHistory(): Promise<void> {
    await api.delete('/chat/messages');
    updateHistory(() => []);
    setAttempt(null);
  }

  return {
    exchanges: attempt ? appendExchange(history.data ?? [], attempt.exchange) : history.data,
    loadError: history.error,
    isAnswering: attempt?.error === null,
    answerError: attempt?.error,
    reloadHistory: () => void history.refetch(),
    askQuestion: (question: string) => void sendQuestion(generateUuid(), question),
    retryExchange: ({id, question}: Exchange) => void sendQuestion(id, question),
    stopAnswer: () => controllerRef.current?.abort(),
    deleteHistory,
  };
}
