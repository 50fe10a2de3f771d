import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {useTeamMembers} from '@/entities/user/model/useTeamMembers';
import {Avatar} from '@/entities/user/ui/Avatar';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useBookings} from '../model/useRoutePeriods';

const NO_DRIVER = 'none';

interface DriverSheetProps {
  driverId: string | null;
  onSelect: (driverId: string | null) => void;
  onClose: () => void;
}

export function DriverSheet({driverId, onSelect, onClose}: DriverSheetProps) {
  const {t} = useTranslation();
  const {members, error, reload} = useTeamMembers();
  const {describeBookings} = useBookings();

  const options = (members ?? []).map(({id, displayName, role}): Option<string> => ({
    value: id,
    leading: <Avatar name={displayName} />,
    label: displayName,
    description: t(`user.roles.${role}`),
    warning: describeBookings(route => route.driverId === id),
  }));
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
