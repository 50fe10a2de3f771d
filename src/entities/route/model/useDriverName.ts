import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';

/** Returns a function that names a route's driver. A former member is shown as "Driver". */
export function useDriverName(): (driverId: string | null) => string {
  const {t} = useTranslation();
  const {user} = useMember();
  const {members = []} = useTeamMembers();
  return driverId => {
    if (driverId === null) return t('route.noDriver');
    return [user, ...members].find(({id}) => id === driverId)?.displayName ?? t('user.roles.driver');
  };
}
