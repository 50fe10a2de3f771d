import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {isRouteLive} from '@domain/route';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {joinParts} from '@/shared/i18n/joinParts';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useRoutes} from '../model/useRoutes';

const NO_DRIVER = 'none';

interface DriverSheetProps {
  driverId: string | null;
  onSelect: (driverId: string | null) => void;
  onClose: () => void;
}

export function DriverSheet({driverId, onSelect, onClose}: DriverSheetProps) {
  const {t} = useTranslation();
  const {members, error, reload} = useTeamMembers();
  const liveRoutes = useRoutes().filter(isRouteLive);

  const options = (members ?? []).map(({id, displayName, role}): Option<string> => {
    const count = liveRoutes.filter(route => route.driverId === id).length;
    return {
      value: id,
      icon: UserRound,
      label: displayName,
      description: joinParts(t(`user.roles.${role}`), count > 0 && t('route.openRouteCount', {count})),
    };
  });
  if (driverId !== null) options.push({value: NO_DRIVER, icon: UserRoundX, label: t('route.noDriver')});

  return (
    <OptionSheet
      title={t('route.chooseDriver')}
      options={options}
      value={driverId}
      onChange={value => onSelect(value === NO_DRIVER ? null : value)}
      onClose={onClose}
      footer={!members && (error ? <ErrorBanner error={error} onRetry={reload} /> : <SkeletonList />)}
    />
  );
}
