import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {TopicCategory} from '@domain/chat';
import {useMember} from '@/entities/user/model/member';
import {PERSISTED_QUERY_OPTIONS} from '@/shared/api/queryClient';
import {useApi} from '@/shared/api/useApi';
import {useLocale} from '@/shared/i18n/useLocale';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';
import {useConversation} from './useConversation';
import {useQuestionDraft} from './useQuestionDraft';

export function useAssistantScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const locale = useLocale();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const conversation = useConversation();
  const draft = useQuestionDraft();
  const [openCategory, setOpenCategory] = useState<TopicCategory | null>(null);
  const topicsQuery = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['chatTopics', locale],
    queryFn: ({signal}) => api.get('/chat/topics', {query: {locale}, signal}),
  });

  function askQuestion(question: string): void {
    Keyboard.dismiss();
    setOpenCategory(null);
    conversation.askQuestion(question);
  }

  async function clearConversation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await conversation.deleteHistory();
  }

  return {
    exchanges: conversation.exchanges,
    topics: topicsQuery.data?.topics,
    loadError: conversation.loadError ?? topicsQuery.error,
    isAnswering: conversation.isAnswering,
    answerError: conversation.answerError,
    isOnline: useIsOnline(),
    isReadOnly: useMember().isReadOnly,
    draft,
    openCategory,
    setOpenCategory,
    askQuestion,
    retryExchange: conversation.retryExchange,
    stopAnswer: conversation.stopAnswer,
    sendDraft: () => {
      askQuestion(draft.text.trim());
      draft.changeText('');
    },
    reload: () => {
      conversation.reloadHistory();
      void topicsQuery.refetch();
    },
    clearConversation: () => void clearConversation().catch(showError),
  };
}

export type AssistantScreenModel = ReturnType<typeof useAssistantScreen>;
