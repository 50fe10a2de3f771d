import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Pod} from '@domain/pod';
import {usePod, usePodSyncState} from '@/entities/pod/model/usePods';
import {PodSyncChip} from '@/entities/pod/ui/PodSyncChip';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {MapCanvas} from '@/shared/map/MapCanvas';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {UnavailableScreen} from '@/shared/sync/UnavailableScreen';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Column, Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {useSharePod} from '../model/useSharePod';
import {ChecklistCard} from './ChecklistCard';
import {LocationRow} from './LocationRow';
import {PhotoGrid} from './PhotoGrid';
import {PhotoTile} from './PhotoTile';
import {PlaceHeading} from './PlaceHeading';
import {SignaturePanel} from './SignaturePanel';

const PIN_ZOOM = 15;

function ConsignmentCard({pod}: {pod: Pod}) {
  const {t} = useTranslation();
  const {formatDateTime, formatKilograms} = useFormatters();
  const driver = useTeamMembers().members?.find(member => member.id === pod.capturedBy);
  const {customer, deliveryAddress, timeZone, weightKg} = pod.consignment;
  return (
    <Card>
      <PlaceHeading label={t('pod.delivered')} name={customer} address={deliveryAddress} />
      <Row wrap>
        <Chip tone="success" icon={Check} label={formatDateTime(pod.capturedAt, timeZone)} />
        <Chip icon={Weight} label={formatKilograms(weightKg)} />
        {driver && <Chip icon={UserRound} label={driver.displayName} />}
        <PodSyncChip pod={pod} />
      </Row>
    </Card>
  );
}

function LabelledText({label, text}: {label: string; text: string}) {
  if (text === '') return null;
  return (
    <Column>
      <Text variant="caption">{label}</Text>
      <Text weight="medium" selectable>
        {text}
      </Text>
    </Column>
  );
}

function HandoverCard({pod: {signaturePath, signerName, remarks}}: {pod: Pod}) {
  const {t} = useTranslation();
  return (
    <SectionCard title={signaturePath ? t('pod.signature') : t('pod.noSignature')}>
      {signaturePath !== null && (
        <View accessible role="img" aria-label={t('pod.signature')}>
          <SignaturePanel path={signaturePath} />
        </View>
      )}
      <LabelledText label={signaturePath ? t('pod.signedBy') : t('pod.receivedBy')} text={signerName} />
      <LabelledText label={t('pod.remarks')} text={remarks} />
    </SectionCard>
  );
}

function LocationCard({pod: {location}}: {pod: Pod}) {
  const {t} = useTranslation();
  const center = location && {lat: location.lat, lon: location.lon};
  return (
    <Card style={styles.locationCard}>
      {center && (
        <MapCanvas
          label={t('pod.location.mapLabel')}
          isInteractive={false}
          markers={[{id: 'pod', kind: 'pin', ...center}]}
          camera={{mode: 'center', center, zoom: PIN_ZOOM}}
          style={styles.map}
        />
      )}
      <View style={styles.locationRow}>
        <LocationRow location={location} />
      </View>
    </Card>
  );
}

function PodDetailView({pod}: {pod: Pod}) {
  const {t} = useTranslation();
  const {isQueued, isSynced} = usePodSyncState(pod);
  const sharing = useSharePod(pod);
  const {items, timeZone} = pod.consignment;

  return (
    <Screen
      title={t('pod.title')}
      banner={
        !isSynced && (
          <Banner
            isFullWidth
            tone="warning"
            icon={CloudUpload}
            message={isQueued ? t('pod.unsyncedHint') : t('pod.photosPendingHint')}
          />
        )
      }
      footer={
        <>
          {sharing.error && <ErrorBanner error={sharing.error} />}
          <Button
            icon={Share}
            label={t('pod.share')}
            isDisabled={isQueued}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      }>
      <ConsignmentCard pod={pod} />
      <HandoverCard pod={pod} />
      {pod.photoIds.length > 0 && (
        <SectionCard title={t('pod.photos')}>
          <PhotoGrid>
            {pod.photoIds.map((photoId, index) => (
              <PhotoTile key={photoId} photoId={photoId} photoNumber={index + 1} pod={pod} />
            ))}
          </PhotoGrid>
        </SectionCard>
      )}
      <LocationCard pod={pod} />
      {items.length > 0 && <ChecklistCard items={items} timeZone={timeZone} />}
    </Screen>
  );
}

export function PodDetailScreen({route: {params}}: ScreenProps<'PodDetail'>) {
  const {t} = useTranslation();
  const pod = usePod(params.podId);
  if (pod) return <PodDetailView pod={pod} />;
  return (
    <UnavailableScreen
      screenTitle={t('pod.title')}
      icon={FileX}
      title={t('pod.gone.title')}
      message={t('pod.gone.message')}
    />
  );
}

const styles = StyleSheet.create({
  locationCard: {gap: 0, padding: 0, overflow: 'hidden'},
  locationRow: {paddingHorizontal: 16, paddingVertical: 6},
  map: {height: 170},
});
