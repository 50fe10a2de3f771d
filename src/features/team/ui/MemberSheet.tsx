import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crown from 'lucide-react-native/icons/crown';
import Truck from 'lucide-react-native/icons/truck';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {ASSIGNABLE_ROLES, type MemberActions, type TeamMember} from '../model/useMemberActions';

const ROLE_ICONS = {driver: Truck, dispatcher: ClipboardList};

interface MemberSheetProps {
  member: TeamMember;
  actions: MemberActions;
  onClose: () => void;
}

export function MemberSheet({member, actions, onClose}: MemberSheetProps) {
  const {t} = useTranslation();
  const options = ASSIGNABLE_ROLES.map(role => ({
    value: role,
    label: t(`user.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  }));

  function startAction(action: (member: TeamMember) => void) {
    onClose();
    action(member);
  }

  return (
    <OptionSheet
      title={member.displayName}
      subtitle={member.email}
      options={options}
      value={member.role === 'owner' ? null : member.role}
      onChange={role => actions.setRole(member, role)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Crown}
            label={t('team.transfer.action')}
            onPress={() => startAction(actions.transferOwnership)}
          />
          <Button
            variant="danger"
            icon={UserMinus}
            label={t('team.remove.action')}
            onPress={() => startAction(actions.removeMember)}
          />
        </>
      }
    />
  );
}
