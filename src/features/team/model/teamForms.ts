import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {INVITE_CODE_LENGTH, matchesTeamName} from '@domain/accountRules';
import {createCodeSchema, nameFormSchema} from '@/entities/user/model/formSchemas';
import {useMember} from '@/entities/user/model/member';
import {useApplyAccount} from '@/entities/user/model/useApplyAccount';
import {useApi} from '@/shared/api/useApi';
import {useEditorForm} from '@/shared/forms/useEditorForm';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useToast} from '@/shared/ui/ToastProvider';

const inviteFormSchema = z.object({inviteCode: createCodeSchema(INVITE_CODE_LENGTH, 'invite_code')});

export function useTeamCreationForm() {
  const api = useApi();
  const applyAccount = useApplyAccount();
  return useRequestForm(nameFormSchema, {name: ''}, async body =>
    applyAccount(await api.post('/team', {body})),
  );
}

export function useTeamJoinForm() {
  const api = useApi();
  const applyAccount = useApplyAccount();
  return useRequestForm(inviteFormSchema, {inviteCode: ''}, async body =>
    applyAccount(await api.post('/team/join', {body})),
  );
}

export function useTeamNameForm() {
  const api = useApi();
  const applyAccount = useApplyAccount();
  return useEditorForm(nameFormSchema, {name: useMember().team.name}, async body =>
    applyAccount({team: await api.put('/team/name', {body})}),
  );
}

export function useTeamDeletionForm() {
  const {t} = useTranslation();
  const api = useApi();
  const applyAccount = useApplyAccount();
  const {showToast} = useToast();
  const {user, team} = useMember();
  const schema = z.object({name: z.string().refine(name => matchesTeamName(name, team.name), 'team_name')});

  return useRequestForm(schema, {name: ''}, async body => {
    await api.post('/team/delete', {body});
    await applyAccount({user: {...user, teamId: null}, team: null});
    showToast({message: t('team.delete.done')});
  });
}
