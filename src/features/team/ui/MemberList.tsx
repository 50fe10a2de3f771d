import Crown from 'lucide-react-native/icons/crown';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useMember} from '@/entities/user/model/member';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {Avatar} from '@/entities/user/ui/Avatar';
import {useTheme} from '@/shared/theme/theme';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useMemberActions, type TeamMember} from '../model/useMemberActions';
import {MemberSheet} from './MemberSheet';

export function MemberList({canManage}: {canManage: boolean}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {user} = useMember();
  const {members, error, reload} = useTeamMembers();
  const actions = useMemberActions();
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);

  function renderAccessory(member: TeamMember) {
    if (member.id === actions.pendingUserId) return <ActivityIndicator color={colors.brandText} />;
    return member.role === 'owner' ? <Icon icon={Crown} color="warning" size={20} /> : undefined;
  }

  if (!members && !error) return <SkeletonList />;
  return (
    <SectionCard title={t('team.members')} trailing={members && <Chip label={String(members.length)} />}>
      {!members && <ErrorBanner error={error} onRetry={reload} />}
      {members?.map((member, index) => (
        <Fragment key={member.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={member.id === user.id ? t('team.you', {name: user.displayName}) : member.displayName}
            subtitle={t(`user.roles.${member.role}`)}
            leading={<Avatar name={member.displayName} />}
            trailing={renderAccessory(member)}
            onPress={canManage && member.id !== user.id ? () => setSelectedMember(member) : undefined}
          />
        </Fragment>
      ))}
      {selectedMember && (
        <MemberSheet member={selectedMember} actions={actions} onClose={() => setSelectedMember(null)} />
      )}
    </SectionCard>
  );
}
