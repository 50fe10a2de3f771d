import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {QueueEntry} from '@/shared/sync/queue';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {List} from '@/shared/ui/List';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useSyncStatus} from '../model/useSyncStatus';
import {QueueEntryCard} from './QueueEntryCard';

function getSectionName({rejection}: QueueEntry) {
  return rejection ? 'rejected' : 'waiting';
}

export function SyncStatusScreen() {
  const {t} = useTranslation();
  const {summary, entries, formatTime, isSyncing, synchronize, retryEntry, discardEntry} = useSyncStatus();

  function renderEntry(entry: QueueEntry, previousEntry: QueueEntry | undefined) {
    const sectionName = getSectionName(entry);
    return (
      <Column gap={8}>
        {(!previousEntry || getSectionName(previousEntry) !== sectionName) && (
          <Text role="heading" variant="label" style={styles.sectionTitle}>
            {t(`sync.sections.${sectionName}`)}
          </Text>
        )}
        <QueueEntryCard
          entry={entry}
          formatTime={formatTime}
          onRetry={() => retryEntry(entry.id)}
          onDiscard={() => discardEntry(entry.id)}
        />
      </Column>
    );
  }

  const summaryCard = (
    <Card>
      <Row gap={12}>
        <IconTile icon={summary.icon} tone={summary.tone} />
        <Column grow>
          <Text role="heading" variant="heading">
            {summary.title}
          </Text>
          <Text variant="secondary">{summary.syncedText}</Text>
        </Column>
      </Row>
      <Text color="textSecondary">{summary.message}</Text>
    </Card>
  );

  const emptyState = (
    <EmptyState
      icon={summary.icon}
      title={summary.title}
      message={summary.message}
      isWarning={summary.tone === 'warning'}>
      <Row justify="center">
        <Chip tone={summary.tone} label={summary.syncedText} />
      </Row>
    </EmptyState>
  );

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={
        <Button icon={RefreshCw} label={t('sync.syncNow')} isLoading={isSyncing} onPress={synchronize} />
      }>
      <List
        data={entries}
        renderItem={({item, index}) => renderEntry(item, entries[index - 1])}
        ListHeaderComponent={entries.length > 0 ? summaryCard : null}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({sectionTitle: {marginTop: 8, marginHorizontal: 4}});
