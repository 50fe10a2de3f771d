import {useTranslation} from 'react-i18next';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/Card';
import {useTeamNameForm} from '../model/teamForms';

export function TeamNameScreen() {
  const {t} = useTranslation();
  const form = useTeamNameForm();
  return (
    <FormScreen title={t('team.title')} form={form} submitLabel={t('common.save')}>
      <Card>
        <FormTextField
          autoFocus
          control={form.control}
          name="name"
          label={t('team.name')}
          hint={t('teamSetup.create.hint')}
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}
