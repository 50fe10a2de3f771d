import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {Avatar} from '@/entities/user/ui/Avatar';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useUserNameForm} from '../model/accountForms';

export function UserNameScreen() {
  const {t} = useTranslation();
  const {user} = useMember();
  const form = useUserNameForm();
  const name = useWatch({control: form.control, name: 'name'});
  return (
    <FormScreen title={t('account.title')} form={form} submitLabel={t('common.save')}>
      <Card>
        <Column gap={8} align="center">
          <Avatar name={name} size={80} />
          <Text variant="secondary" align="center">
            {user.email}
          </Text>
        </Column>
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
