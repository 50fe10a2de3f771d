import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatBarcode} from '@domain/barcode';
import type {ChecklistItem} from '@domain/checklist';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {ChecklistProgress} from './ChecklistProgress';

const COLLAPSED_ITEM_COUNT = 6;
const MAX_SHORT_ITEM_COUNT = 3;

interface ChecklistCardProps {
  items: readonly ChecklistItem[];
  timeZone: string;
  /** Offered for the items that the driver has added. */
  onRemove?: (barcode: string) => void;
  /** The action. It precedes a long list, below which it would be out of view. */
  children?: ReactNode;
}

function CheckMark({item}: {item: ChecklistItem}) {
  const styles = useStyles();
  const isScanned = item.scannedAt !== null;
  const scannedStyle = item.isExpected ? styles.scanned : styles.added;
  return (
    <View
      accessible
      role="checkbox"
      aria-label={formatBarcode(item.barcode)}
      aria-checked={isScanned}
      aria-disabled
      style={[styles.mark, isScanned ? scannedStyle : styles.unscanned]}>
      {isScanned && (
        <Icon icon={item.isExpected ? Check : Plus} color="cardBackground" size={18} strokeWidth={3} />
      )}
    </View>
  );
}

export function ChecklistCard({items, timeZone, onRemove, children}: ChecklistCardProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const expansion = useDisclosure();
  const shownItems = expansion.isOpen ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const isLong = items.length > MAX_SHORT_ITEM_COUNT;

  function formatItemStatus({scannedAt, isExpected}: ChecklistItem): string {
    if (!scannedAt) return t('checklist.notScanned');
    return t(isExpected ? 'checklist.scannedAt' : 'checklist.addedAt', {
      time: formatTime(scannedAt, timeZone),
    });
  }

  return (
    <Card>
      <ChecklistProgress items={items} />
      {isLong && children}
      {shownItems.map(item => (
        <ListRow
          key={item.barcode}
          title={formatBarcode(item.barcode)}
          subtitle={formatItemStatus(item)}
          leading={<CheckMark item={item} />}
          trailing={
            onRemove &&
            !item.isExpected && (
              <IconButton
                icon={X}
                color="textSecondary"
                label={t('checklist.remove', {barcode: item.barcode})}
                onPress={() => onRemove(item.barcode)}
              />
            )
          }
        />
      ))}
      {shownItems.length < items.length && (
        <Button isCompact variant="link" label={t('common.showMore')} onPress={expansion.open} />
      )}
      {!isLong && children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  unscanned: {borderWidth: 2, borderColor: colors.inputBorder},
  scanned: {backgroundColor: colors.success},
  added: {backgroundColor: colors.brandText},
}));
