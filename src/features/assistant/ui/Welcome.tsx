import MessageCircle from 'lucide-react-native/icons/message-circle';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import type {Schemas} from '@/shared/api/types';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {Illustration} from '@/shared/ui/Illustration';
import {Column} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {CATEGORY_TILES} from './categoryTiles';

const SUGGESTED_TOPIC_IDS = ['breakCalculation', 'nextStop', 'bansGermany'];
/** In a lower window the illustration would push the suggestions out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 780;

interface WelcomeProps {
  topics: Schemas['ChatTopic'][];
  /** Omitted when no question can be asked. */
  onAsk?: (question: string) => void;
}

export function Welcome({topics, onAsk}: WelcomeProps) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT || !onAsk;
  const suggestedTopics = topics.filter(topic => SUGGESTED_TOPIC_IDS.includes(topic.id));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasIllustration && (
        <Column align="center">
          <Illustration icon={MessageCircle} isWarning={!onAsk} />
        </Column>
      )}
      <Column gap={4}>
        <Text role="heading" variant="title" align="center">
          {t(onAsk ? 'assistant.welcomeTitle' : 'trial.states.expired')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(onAsk ? 'assistant.welcomeMessage' : 'assistant.readOnly')}
        </Text>
      </Column>
      {onAsk && (
        <Card style={styles.suggestions}>
          {suggestedTopics.map(({id, category, question}, index) => (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <ListRow
                title={question}
                leading={<IconTile {...CATEGORY_TILES[category]} />}
                onPress={() => onAsk(question)}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: 16, padding: 16},
  suggestions: {gap: 8, paddingVertical: 12},
});
