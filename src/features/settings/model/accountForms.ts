import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {validatePassword} from '@domain/accountRules';
import {createRefinement} from '@domain/validation';
import {existingPasswordSchema, nameFormSchema} from '@/entities/user/model/formSchemas';
import {eraseUserData, FORMER_TEAMS_QUERY_KEY} from '@/entities/user/model/localData';
import {useMember} from '@/entities/user/model/member';
import {useApplyAccount} from '@/entities/user/model/useApplyAccount';
import {useSession} from '@/entities/user/model/useSession';
import {ApiError} from '@/shared/api/apiError';
import {useApi} from '@/shared/api/useApi';
import {useEditorForm} from '@/shared/forms/useEditorForm';
import {useRequestForm} from '@/shared/forms/useRequestForm';
import {useServices} from '@/shared/services/services';
import {listStoredTeamIds} from '@/shared/storage/memberStorage';
import {useToast} from '@/shared/ui/ToastProvider';

const currentPasswordSchema = z.object({currentPassword: existingPasswordSchema});
const passwordChangeSchema = currentPasswordSchema
  .extend({password: z.string()})
  .superRefine(createRefinement(validatePassword));

export function useUserNameForm() {
  const api = useApi();
  const applyAccount = useApplyAccount();
  return useEditorForm(nameFormSchema, {name: useMember().user.displayName}, async body =>
    applyAccount({user: await api.put('/account/name', {body})}),
  );
}

export function usePasswordChangeForm() {
  const {t} = useTranslation();
  const api = useApi();
  const {showToast} = useToast();
  return useEditorForm(passwordChangeSchema, {currentPassword: '', password: ''}, async body => {
    await api.put('/account/password', {body});
    showToast({message: t('account.passwordChanged')});
  });
}

export function useAccountDeletionForm(userId: string) {
  const {t} = useTranslation();
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const {session, endSession} = useSession();
  const {showToast, showError} = useToast();

  return useRequestForm(currentPasswordSchema, {currentPassword: ''}, async body => {
    const teamIds = await listStoredTeamIds(services.storage, userId);
    const formerTeamId = teamIds.find(teamId => teamId !== session?.team?.id);
    if (formerTeamId) {
      void queryClient.invalidateQueries({queryKey: FORMER_TEAMS_QUERY_KEY}, {cancelRefetch: false});
      throw new ApiError(
        {code: 'proof_unsent', message: `The queue of teamId ${formerTeamId} is not flushed`},
        null,
      );
    }

    await api.post('/account/delete', {body});
    // Ending the session first stops the sync and the query cache, which would write the data again.
    await endSession();
    await eraseUserData(services, userId).then(
      () => showToast({message: t('account.delete.done')}),
      showError,
    );
  });
}
