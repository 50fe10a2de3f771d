import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '@/entities/user/ui/NewPasswordField';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {FormScreen} from '@/shared/forms/FormScreen';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {usePasswordChangeForm} from '../model/accountForms';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const form = usePasswordChangeForm();
  return (
    <FormScreen title={t('account.changePassword')} form={form} submitLabel={t('common.save')}>
      <Card>
        <FormPasswordField
          autoFocus
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('account.newPassword')}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Banner tone="brand" message={t('account.otherPhonesNote')} />
    </FormScreen>
  );
}
