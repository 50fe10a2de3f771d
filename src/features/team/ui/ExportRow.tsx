import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '@/shared/theme/theme';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {useTeamExport} from '../model/useTeamExport';

export function ExportRow() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isExporting, exportTeam} = useTeamExport();
  return (
    <ListRow
      title={t('team.export.action')}
      subtitle={isExporting ? t('team.export.running') : t('team.export.description')}
      leading={<IconTile icon={Download} />}
      trailing={isExporting ? <ActivityIndicator color={colors.brandText} /> : undefined}
      onPress={isExporting ? undefined : exportTeam}
    />
  );
}
