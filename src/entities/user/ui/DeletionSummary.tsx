import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@/shared/ui/IconTile';
import {Row} from '@/shared/ui/Layout';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';

/** States what the deletion of an account or a team removes, and what it keeps. */
export function DeletionSummary({deletedText, keptText}: {deletedText: string; keptText: string}) {
  const {t} = useTranslation();
  return (
    <SectionCard title={t('common.irreversible')}>
      <Row gap={12} align="flex-start">
        <IconTile icon={Trash} tone="danger" />
        <Text>{deletedText}</Text>
      </Row>
      <Row gap={12} align="flex-start">
        <IconTile icon={ShieldCheck} tone="success" />
        <Text>{keptText}</Text>
      </Row>
    </SectionCard>
  );
}
