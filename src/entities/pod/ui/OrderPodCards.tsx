import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Pod} from '@domain/pod';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {useOrderPods} from '../model/usePods';
import {PodSyncChip} from './PodSyncChip';
import {Signature, SIGNATURE_ASPECT_RATIO} from './Signature';

function PodCard({pod}: {pod: Pod}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Card onPress={() => navigation.navigate('PodDetail', {podId: pod.id})}>
      <ListRow
        title={t('pod.title')}
        subtitle={pod.signerName}
        caption={formatDateTime(pod.capturedAt, pod.consignment.timeZone)}
        leading={
          pod.signaturePath ? (
            <View aria-hidden style={styles.signature}>
              <Signature path={pod.signaturePath} strokeWidth={9} />
            </View>
          ) : (
            <IconTile icon={Camera} />
          )
        }
        trailing={<Icon icon={ChevronRight} size={20} />}
      />
      <Row wrap>
        <PodSyncChip pod={pod} />
        {pod.photoIds.length > 0 && (
          <Chip icon={Camera} label={t('pod.photoTotal', {count: pod.photoIds.length})} />
        )}
        {pod.hasLocationWarning && (
          <Chip
            tone="warning"
            icon={MapPinOff}
            label={pod.location ? t('pod.location.imprecise') : t('pod.location.missing')}
          />
        )}
      </Row>
    </Card>
  );
}

/** Renders nothing for an order without a POD. */
export function OrderPodCards({orderId}: {orderId: string}) {
  return useOrderPods(orderId).map(pod => <PodCard key={pod.id} pod={pod} />);
}

const useStyles = createThemedStyles(colors => ({
  signature: {
    width: 80,
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: RADII.input,
    backgroundColor: colors.screenBackground,
  },
}));
