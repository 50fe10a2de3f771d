import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {useLeaveTeam} from '../model/useLeaveTeam';
import {InviteCard} from './InviteCard';
import {MemberList} from './MemberList';
import {TeamDataSection} from './TeamDataSection';

function LeaveButton() {
  const {t} = useTranslation();
  const {isLeaving, leaveTeam} = useLeaveTeam();
  return (
    <Button
      variant="danger"
      icon={LogOut}
      label={t('team.leave.action')}
      isLoading={isLeaving}
      onPress={leaveTeam}
    />
  );
}

export function TeamScreen() {
  const {user, team, isReadOnly} = useMember();
  const isOwner = user.role === 'owner';
  const canManage = isOwner && !isReadOnly;
  const {members, error} = useTeamMembers();
  // The invite card would repeat the error that the member list shows.
  const hasListError = !members && error !== null;

  return (
    <Screen title={team.name} banner={isReadOnly && <TrialBanner />}>
      {canManage && !hasListError && <InviteCard />}
      <MemberList canManage={canManage} />
      {isOwner ? <TeamDataSection /> : <LeaveButton />}
    </Screen>
  );
}
