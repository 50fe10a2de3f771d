import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useTranslation} from 'react-i18next';
import {BarcodeScanner} from '@/entities/barcode/ui/BarcodeScanner';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import type {StopContext} from '../model/useRouteStop';
import {useStopScans} from '../model/useStopScans';
import {ChecklistCard} from './ChecklistCard';
import {ChecklistProgress} from './ChecklistProgress';

export function StopChecklist({context, canScan}: {context: StopContext; canScan: boolean}) {
  const {t} = useTranslation();
  const {handleScan, removeItem} = useStopScans(context);
  const scanner = useDisclosure();
  const {checklist, stop} = context;
  if (!canScan) return checklist.length > 0 && <ChecklistCard items={checklist} timeZone={stop.timeZone} />;

  return (
    <ChecklistCard items={checklist} timeZone={stop.timeZone} onRemove={removeItem}>
      <Button variant="secondary" icon={ScanBarcode} label={t('checklist.scan')} onPress={scanner.open} />
      {scanner.isOpen && (
        <BarcodeScanner title={stop.name} onScan={handleScan} onClose={scanner.close}>
          <ChecklistProgress items={checklist} />
        </BarcodeScanner>
      )}
    </ChecklistCard>
  );
}
