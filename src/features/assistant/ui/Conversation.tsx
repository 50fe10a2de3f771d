import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {getLastItem} from '@domain/arrays';
import type {Exchange} from '../model/exchange';
import type {AssistantScreenModel} from '../model/useAssistantScreen';
import {ExchangeView} from './ExchangeView';
import {FollowUps} from './FollowUps';

/** Scrolls to the latest question, not to the end, so that a long answer is read from its start. */
function useLatestExchangeScroll(latestId: string) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const isFollowingRef = useRef(true);

  useEffect(() => {
    isFollowingRef.current = true;
  }, [latestId]);

  function scrollToLatest(): void {
    if (isFollowingRef.current) scrollRef.current?.scrollTo({y: offsetRef.current, animated: false});
  }

  return {
    scrollRef,
    scrollToLatest,
    stopFollowing: () => {
      isFollowingRef.current = false;
    },
    handleExchangeLayout: (id: string, {nativeEvent}: LayoutChangeEvent) => {
      if (id !== latestId) return;
      offsetRef.current = nativeEvent.layout.y;
      scrollToLatest();
    },
  };
}

export function Conversation({exchanges, model}: {exchanges: Exchange[]; model: AssistantScreenModel}) {
  const latest = getLastItem(exchanges);
  const {scrollRef, scrollToLatest, stopFollowing, handleExchangeLayout} = useLatestExchangeScroll(latest.id);
  const canFollowUp = !model.isAnswering && !model.isReadOnly;

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      onScrollBeginDrag={stopFollowing}
      contentContainerStyle={styles.content}>
      {exchanges.map(exchange => (
        <View
          key={exchange.id}
          aria-live={exchange === latest ? 'polite' : 'off'}
          onLayout={event => handleExchangeLayout(exchange.id, event)}
          style={styles.exchange}>
          <ExchangeView exchange={exchange} isStreaming={exchange === latest && model.isAnswering} />
          {exchange === latest && canFollowUp && (
            <FollowUps
              answer={exchange.answer}
              error={model.answerError}
              onAsk={model.askQuestion}
              onRetry={() => model.retryExchange(exchange)}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16, paddingBottom: 8},
  exchange: {gap: 12, paddingTop: 16, paddingBottom: 8},
});
