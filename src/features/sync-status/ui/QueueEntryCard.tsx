import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCodeText} from '@/shared/i18n/useCodeText';
import type {QueueEntry} from '@/shared/sync/queue';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';

const CHANGE_ICONS = {
  saveOrder: Package,
  deleteOrder: PackageX,
  createRoute: Route,
  updateRoute: Route,
  startRoute: Navigation,
  cancelRoute: RouteOff,
  arrived: MapPin,
  done: CircleCheck,
  failed: CircleX,
  recordScan: ScanBarcode,
  removeScan: ScanBarcode,
  recordPod: Signature,
  uploadPhoto: Camera,
  unreadable: FileX,
};

interface QueueEntryCardProps {
  entry: QueueEntry;
  formatTime: (instant: string) => string;
  onRetry: () => void;
  onDiscard: () => void;
}

function getChangeName(mutation: QueueEntry['mutation']): keyof typeof CHANGE_ICONS {
  if (!mutation || mutation.type === 'reportEtas') return 'unreadable';
  const name = mutation.type === 'recordStopEvent' ? mutation.event.type : mutation.type;
  return name in CHANGE_ICONS ? name : 'unreadable';
}

export function QueueEntryCard({entry, formatTime, onRetry, onDiscard}: QueueEntryCardProps) {
  const {t} = useTranslation();
  const getErrorText = useCodeText('errors');
  const {mutation, subject, rejection} = entry;
  const changeName = getChangeName(mutation);

  return (
    <Card variant="list">
      <ListRow
        title={t(`sync.changes.${changeName}`)}
        subtitle={subject}
        leading={<IconTile icon={CHANGE_ICONS[changeName]} tone={rejection ? 'neutral' : 'brand'} />}
        trailing={mutation && <Text variant="secondary">{formatTime(mutation.createdAt)}</Text>}
      />
      {rejection && (
        <>
          <Banner tone="danger" message={getErrorText(rejection.code, rejection.details)} />
          <Row wrap>
            <Button
              isCompact
              variant="danger"
              label={t('common.discard.confirm')}
              onPress={onDiscard}
              style={styles.action}
            />
            {mutation && (
              <Button
                isCompact
                variant="secondary"
                label={rejection.code === 'superseded' ? t('sync.useMine') : t('sync.sendAgain')}
                onPress={onRetry}
                style={styles.action}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1, minWidth: '45%'}});
