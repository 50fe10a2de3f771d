import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {findMatchingBarcode, formatBarcode} from '@domain/barcode';
import {MAX_BARCODE_COUNT} from '@domain/order';
import {Text} from '@/shared/ui/Text';
import type {ScanFeedback} from '../model/useBarcodeScanner';
import {BarcodeScanner} from './BarcodeScanner';

interface ReferenceScannerProps {
  barcodes: string[];
  onChange: (barcodes: string[]) => void;
  onClose: () => void;
}

/** Adds scanned or typed codes to the references of an order. */
export function ReferenceScanner({barcodes, onChange, onClose}: ReferenceScannerProps) {
  const {t} = useTranslation();
  // The second code of a frame arrives before the parent has rendered the first.
  const barcodesRef = useRef(barcodes);

  function addBarcode(barcode: string): ScanFeedback {
    const message = formatBarcode(barcode);
    if (findMatchingBarcode(barcodesRef.current, barcode))
      return {kind: 'repeated', title: t('scanner.repeated'), message};
    if (barcodesRef.current.length >= MAX_BARCODE_COUNT)
      return {
        kind: 'refused',
        title: t('scanner.notSaved'),
        message: t('validation.too_many_barcodes', {max: MAX_BARCODE_COUNT}),
      };

    barcodesRef.current = [...barcodesRef.current, barcode];
    onChange(barcodesRef.current);
    return {kind: 'matched', title: t('scanner.added'), message};
  }

  return (
    <BarcodeScanner title={t('scanner.title')} onScan={addBarcode} onClose={onClose}>
      <Text variant="heading">{t('scanner.referenceCount', {count: barcodes.length})}</Text>
    </BarcodeScanner>
  );
}
