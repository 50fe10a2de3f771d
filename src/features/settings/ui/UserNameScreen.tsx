import {useTranslation} from 'react-i18next';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/Card';
import {useUserNameForm} from '../model/accountForms';

export function UserNameScreen() {
  const {t} = useTranslation();
  const form = useUserNameForm();
  return (
    <FormScreen title={t('account.title')} form={form} submitLabel={t('common.save')}>
      <Card>
        <FormTextField
          autoFocus
          control={form.control}
          name="name"
          label={t('account.name')}
          hint={t('auth.profileStep.message')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}
