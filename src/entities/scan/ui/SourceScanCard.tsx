import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useTheme} from '@/shared/theme/theme';
import {Card} from '@/shared/ui/Card';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useScanImage} from '../model/useScanImage';
import {ScanModal} from './ScanModal';
import {ZoomableScan} from './ZoomableScan';

function StoredScan({scanId}: {scanId: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {data: uri, error, refetch} = useScanImage(scanId);
  if (uri) return <ZoomableScan uri={uri} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <Column grow justify="center">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brandText} />
    </Column>
  );
}

/** Opens the photo that an order was created from. */
export function SourceScanCard({scanId}: {scanId: string}) {
  const {t} = useTranslation();
  const viewer = useDisclosure();
  return (
    <>
      <Card aria-label={t('invoiceScan.viewScan')} onPress={viewer.open}>
        <Row gap={12}>
          <IconTile icon={ScanText} />
          <Column grow>
            <Text variant="heading">{t('invoiceScan.document')}</Text>
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      </Card>
      {viewer.isOpen && (
        <ScanModal onClose={viewer.close}>
          <StoredScan scanId={scanId} />
        </ScanModal>
      )}
    </>
  );
}
