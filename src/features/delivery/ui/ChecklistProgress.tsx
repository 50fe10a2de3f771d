import {useTranslation} from 'react-i18next';
import {countScannedItems, type ChecklistItem} from '@domain/checklist';
import {Row} from '@/shared/ui/Layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

export function ChecklistProgress({items}: {items: readonly ChecklistItem[]}) {
  const {t} = useTranslation();
  const scannedCount = countScannedItems(items);
  const progressText = t('checklist.progress', {scanned: scannedCount, total: items.length});
  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('checklist.title')}
        </Text>
        {items.length > 0 && <Text variant="secondary">{progressText}</Text>}
      </Row>
      {items.length > 0 ? (
        <ProgressBar label={progressText} fraction={scannedCount / items.length} color="success" />
      ) : (
        <Text variant="secondary">{t('checklist.empty')}</Text>
      )}
    </>
  );
}
