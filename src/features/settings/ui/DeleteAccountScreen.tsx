import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useSession} from '@/entities/user/model/useSession';
import {DeletionSummary} from '@/entities/user/ui/DeletionSummary';
import {FormPasswordField} from '@/shared/forms/FormPasswordField';
import {FormScreen} from '@/shared/forms/FormScreen';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {isUserChange} from '@/shared/sync/queue';
import {useSyncState} from '@/shared/sync/useSync';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useAccountDeletionForm} from '../model/accountForms';

const PRECONDITIONS = {
  owner: {icon: Crown, screenName: 'Team', titleKey: 'team.title'},
  unsent: {icon: CloudUpload, screenName: 'SyncStatus', titleKey: 'sync.title'},
} as const;

function DeletionForm({userId}: {userId: string}) {
  const {t} = useTranslation();
  const form = useAccountDeletionForm(userId);
  return (
    <FormScreen
      isDestructive
      title={t('account.delete.action')}
      form={form}
      submitLabel={t('account.delete.action')}>
      <DeletionSummary deletedText={t('account.delete.deleted')} keptText={t('account.delete.kept')} />
      <Card>
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
        />
      </Card>
    </FormScreen>
  );
}

function UnmetPrecondition({name}: {name: keyof typeof PRECONDITIONS}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {icon, screenName, titleKey} = PRECONDITIONS[name];
  return (
    <Screen title={t('account.delete.action')}>
      <EmptyState
        isWarning
        icon={icon}
        title={t('account.delete.blocked')}
        message={t(`account.delete.${name}`)}>
        <Button label={t(titleKey)} onPress={() => navigation.navigate(screenName)} />
      </EmptyState>
    </Screen>
  );
}

function MemberDeletion() {
  const {user} = useMember();
  // Proofs of delivery stay with the team, so they must reach it before the phone is erased.
  const hasUnsentWork = useSyncState(state => state.queue.some(isUserChange));
  if (user.role === 'owner') return <UnmetPrecondition name="owner" />;
  if (hasUnsentWork) return <UnmetPrecondition name="unsent" />;
  return <DeletionForm userId={user.id} />;
}

export function DeleteAccountScreen() {
  const {session} = useSession();
  if (!session) return null;
  return session.team ? <MemberDeletion /> : <DeletionForm userId={session.user.id} />;
}
