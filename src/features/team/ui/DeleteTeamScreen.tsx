import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {DeletionSummary} from '@/entities/user/ui/DeletionSummary';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/Card';
import {useTeamDeletionForm} from '../model/teamForms';
import {ExportRow} from './ExportRow';

export function DeleteTeamScreen() {
  const {t} = useTranslation();
  const {team} = useMember();
  const form = useTeamDeletionForm();
  return (
    <FormScreen
      isDestructive
      title={t('team.delete.action')}
      form={form}
      submitLabel={t('team.delete.action')}>
      <DeletionSummary
        deletedText={t('team.delete.deleted', {team: team.name})}
        keptText={t('team.delete.kept')}
      />
      <Card>
        <ExportRow />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('team.name')}
          hint={t('team.delete.confirmHint', {team: team.name})}
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
