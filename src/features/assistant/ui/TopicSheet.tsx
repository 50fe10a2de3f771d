import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {TopicCategory} from '@domain/chat';
import type {Schemas} from '@/shared/api/types';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {CATEGORY_TILES} from './categoryTiles';

interface TopicSheetProps {
  category: TopicCategory;
  topics: Schemas['ChatTopic'][];
  onAsk: (question: string) => void;
  onClose: () => void;
}

export function TopicSheet({category, topics, onAsk, onClose}: TopicSheetProps) {
  const {t} = useTranslation();
  const categoryTopics = topics.filter(topic => topic.category === category);
  return (
    <Sheet title={t(`assistant.categories.${category}`)} onClose={onClose}>
      {categoryTopics.map(({id, title, question}, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            title={title}
            subtitle={question}
            leading={<IconTile {...CATEGORY_TILES[category]} />}
            onPress={() => onAsk(question)}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
