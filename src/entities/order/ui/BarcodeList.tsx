import Barcode from 'lucide-react-native/icons/barcode';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {formatBarcode} from '@domain/barcode';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

const COLLAPSED_ROW_COUNT = 5;

interface BarcodeListProps {
  barcodes: readonly string[];
  onRemove?: (barcode: string) => void;
}

export function BarcodeList({barcodes, onRemove}: BarcodeListProps) {
  const {t} = useTranslation();
  const expansion = useDisclosure();
  if (barcodes.length === 0) return null;
  const visibleBarcodes = expansion.isOpen ? barcodes : barcodes.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Column gap={8}>
      {visibleBarcodes.map((barcode, index) => (
        <Row key={index} gap={12}>
          <Icon icon={Barcode} size={20} />
          <Column grow>
            <Text selectable variant="secondary" weight="medium" color="textPrimary">
              {formatBarcode(barcode)}
            </Text>
          </Column>
          {onRemove && (
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('orderForm.removeBarcode', {barcode})}
              onPress={() => onRemove(barcode)}
            />
          )}
        </Row>
      ))}
      {visibleBarcodes.length < barcodes.length && (
        <Button isCompact variant="link" label={t('common.showMore')} onPress={expansion.open} />
      )}
    </Column>
  );
}
