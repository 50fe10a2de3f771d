import {useTranslation} from 'react-i18next';
import {formatBarcode} from '@domain/barcode';
import {classifyScan} from '@domain/checklist';
import type {ScanFeedback} from '@/entities/barcode/model/useBarcodeScanner';
import {joinParts} from '@/shared/i18n/joinParts';
import {useSyncEngine} from '@/shared/sync/useSync';
import {useToast} from '@/shared/ui/ToastProvider';
import type {StopContext} from './useRouteStop';

export function useStopScans({route, stop}: StopContext) {
  const {t} = useTranslation();
  const {enqueue, store} = useSyncEngine();
  const {showError, showToast} = useToast();

  const enqueueScan = (type: 'recordScan' | 'removeScan', barcode: string) =>
    enqueue([{type, routeId: route.id, stopId: stop.id, barcode}]);

  async function addItem(barcode: string): Promise<ScanFeedback> {
    await enqueueScan('recordScan', barcode);
    return {kind: 'added', title: t('scanner.addedItem'), message: formatBarcode(barcode)};
  }

  async function handleScan(scannedBarcode: string): Promise<ScanFeedback> {
    const outcome = classifyScan(store.getState().entities, route, stop, scannedBarcode);
    const {barcode} = outcome;
    switch (outcome.type) {
      case 'new':
        return addItem(barcode);
      case 'matched':
        await enqueueScan('recordScan', barcode);
        return {kind: 'matched', title: t('scanner.matched'), message: formatBarcode(barcode)};
      case 'repeated':
        return {kind: 'repeated', title: t('scanner.repeated'), message: formatBarcode(barcode)};
      case 'wrongStop':
        return {
          kind: 'refused',
          title: t('scanner.wrongStop', {number: route.stops.indexOf(outcome.otherStop) + 1}),
          message: joinParts(outcome.otherStop.name, formatBarcode(barcode)),
          action: {label: t('scanner.addAnyway'), run: () => addItem(barcode)},
        };
    }
  }

  async function removeItem(barcode: string): Promise<void> {
    await enqueueScan('removeScan', barcode);
    showToast({
      message: t('sync.changes.removeScan'),
      action: {label: t('common.undo'), onPress: () => void addItem(barcode).catch(showError)},
    });
  }

  return {handleScan, removeItem: (barcode: string) => void removeItem(barcode).catch(showError)};
}
