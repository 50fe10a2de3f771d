import {memo} from 'react';
import {View} from 'react-native';
import {parseAnswerLines} from '@domain/chat';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';
import type {Exchange} from '../model/exchange';
import {AnswerCard} from './AnswerCard';

interface ExchangeViewProps {
  exchange: Exchange;
  isStreaming: boolean;
}

export const ExchangeView = memo(function ExchangeView({exchange, isStreaming}: ExchangeViewProps) {
  const styles = useStyles();
  const lines = parseAnswerLines(exchange.answer);
  return (
    <>
      <View style={styles.question}>
        <Text selectable color="onBrand">
          {exchange.question}
        </Text>
      </View>
      {(isStreaming || lines.length > 0) && <AnswerCard lines={lines} isStreaming={isStreaming} />}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.sectionCard,
    borderBottomRightRadius: 8,
    backgroundColor: colors.brand,
  },
}));
