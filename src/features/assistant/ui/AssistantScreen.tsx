import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {TOPIC_CATEGORIES} from '@domain/chat';
import {Banner} from '@/shared/ui/Banner';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {ErrorState} from '@/shared/ui/ErrorState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useAssistantScreen} from '../model/useAssistantScreen';
import {Composer} from './Composer';
import {Conversation} from './Conversation';
import {TopicSheet} from './TopicSheet';
import {Welcome} from './Welcome';

export function AssistantScreen() {
  const {t} = useTranslation();
  const model = useAssistantScreen();
  const {exchanges, topics = [], loadError, openCategory, isAnswering, isReadOnly} = model;
  const title = t('bottomBar.Assistant');
  const hasExchanges = Boolean(exchanges?.length);
  const hasTopics = model.topics !== undefined;

  if (!exchanges || (!hasExchanges && !hasTopics)) {
    return (
      <Screen isRoot title={title}>
        {loadError ? <ErrorState error={loadError} onRetry={model.reload} /> : <SkeletonList rowCount={4} />}
      </Screen>
    );
  }

  const clearButton = (
    <IconButton
      icon={Trash}
      color="onBrand"
      label={t('assistant.clear.action')}
      isDisabled={isAnswering}
      onPress={model.clearConversation}
    />
  );
  const categoryChips = (
    <ChoiceChips
      surface="header"
      label={t('assistant.topics')}
      options={TOPIC_CATEGORIES.map(value => ({value, label: t(`assistant.categories.${value}`)}))}
      value={openCategory}
      onChange={model.setOpenCategory}
    />
  );
  const offlineBanner = (
    <Banner isFullWidth tone="warning" icon={CloudOff} message={t('errors.needs_connection')} />
  );
  const composer = (
    <Composer
      draft={model.draft}
      isAnswering={isAnswering}
      onSend={model.sendDraft}
      onStop={model.stopAnswer}
    />
  );

  return (
    <Screen
      isRoot
      isScrollable={false}
      title={title}
      actions={hasExchanges && clearButton}
      headerContent={hasTopics && !isReadOnly && categoryChips}
      banner={!model.isOnline && !model.answerError && offlineBanner}
      footer={!isReadOnly && composer}>
      {hasExchanges ? (
        <Conversation exchanges={exchanges} model={model} />
      ) : (
        <Welcome topics={topics} onAsk={isReadOnly ? undefined : model.askQuestion} />
      )}
      {openCategory && !isAnswering && (
        <TopicSheet
          category={openCategory}
          topics={topics}
          onAsk={model.askQuestion}
          onClose={() => model.setOpenCategory(null)}
        />
      )}
    </Screen>
  );
}
