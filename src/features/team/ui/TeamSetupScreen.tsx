import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TRIAL_DAY_COUNT} from '@domain/account';
import {INVITE_CODE_LENGTH} from '@domain/accountRules';
import {useEndRejectedSession} from '@/entities/user/model/useEndRejectedSession';
import {useSession} from '@/entities/user/model/useSession';
import {useSignOut} from '@/entities/user/model/useSignOut';
import {CodeField} from '@/entities/user/ui/CodeField';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {SectionCard} from '@/shared/ui/SectionCard';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Text} from '@/shared/ui/Text';
import {useTeamCreationForm, useTeamJoinForm} from '../model/teamForms';

const MODES = ['create', 'join'] as const;

export function TeamSetupScreen({navigation}: ScreenProps<'TeamSetup'>) {
  const {t} = useTranslation();
  const {session} = useSession();
  const signOut = useSignOut();
  const [mode, setMode] = useState<(typeof MODES)[number]>('create');
  const forms = {create: useTeamCreationForm(), join: useTeamJoinForm()};
  const modeOptions = MODES.map(value => ({value, label: t(`teamSetup.${value}.option`)}));
  useEndRejectedSession();

  return (
    <FormScreen
      isRoot
      title={t('teamSetup.greeting', {name: session?.user.displayName})}
      form={forms[mode]}
      submitLabel={t(`teamSetup.${mode}.action`)}>
      <SectionCard icon={Users} title={t('teamSetup.title')}>
        <Text color="textSecondary">{t('teamSetup.message')}</Text>
        <SegmentedControl
          label={t('teamSetup.title')}
          options={modeOptions}
          value={mode}
          onChange={setMode}
        />
        {mode === 'create' ? (
          <>
            <FormTextField
              control={forms.create.control}
              name="name"
              label={t('team.name')}
              hint={t('teamSetup.create.hint')}
              autoCapitalize="words"
              onSubmitEditing={forms.create.submitForm}
            />
            <Banner
              tone="success"
              icon={Gift}
              message={t('teamSetup.create.trial', {count: TRIAL_DAY_COUNT})}
            />
          </>
        ) : (
          <CodeField
            control={forms.join.control}
            name="inviteCode"
            label={t('team.invite.code')}
            hint={t('teamSetup.join.hint')}
            codeLength={INVITE_CODE_LENGTH}
            onSubmitEditing={forms.join.submitForm}
          />
        )}
      </SectionCard>
      <Row wrap justify="space-evenly">
        <Button isCompact variant="link" label={t('user.signOut.action')} onPress={() => void signOut()} />
        <Button
          isCompact
          variant="link"
          label={t('account.delete.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </FormScreen>
  );
}
