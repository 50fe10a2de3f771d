import FileSearch from 'lucide-react-native/icons/file-search';
import Route from 'lucide-react-native/icons/route';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {OrderFormScreen} from '@/entities/order/ui/form/OrderFormScreen';
import {ScanModal} from '@/entities/scan/ui/ScanModal';
import {ZoomableScan} from '@/entities/scan/ui/ZoomableScan';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import type {Scan} from '../model/scanDraft';
import {useScanReview} from '../model/useScanReview';

export function ScanReview({scan, photoUri}: {scan: Scan; photoUri: string}) {
  const {t} = useTranslation();
  const {form, viewer, confirmOrder, planRoute} = useScanReview(scan);
  const highlightCount = form.highlightedFields.length;

  return (
    <>
      <OrderFormScreen
        form={form}
        title={t('invoiceScan.reviewTitle')}
        actions={
          <IconButton
            icon={FileSearch}
            color="onBrand"
            label={t('invoiceScan.document')}
            onPress={viewer.open}
          />
        }
        banner={
          <Banner
            tone={highlightCount > 0 ? 'warning' : 'success'}
            icon={ScanText}
            title={
              highlightCount > 0
                ? t('invoiceScan.highlightCount', {count: highlightCount})
                : t('invoiceScan.ready')
            }
            message={t('invoiceScan.notSaved')}
            action={{label: t('invoiceScan.viewScan'), onPress: viewer.open}}
          />
        }
        footer={
          <>
            <Button
              isCompact
              variant="secondary"
              icon={Route}
              label={t('invoiceScan.saveAndPlan')}
              isDisabled={form.isSaving}
              onPress={planRoute}
            />
            <Button label={t('invoiceScan.confirm')} isLoading={form.isSaving} onPress={confirmOrder} />
          </>
        }
      />
      {viewer.isOpen && (
        <ScanModal onClose={viewer.close}>
          <ZoomableScan uri={photoUri} />
        </ScanModal>
      )}
    </>
  );
}
