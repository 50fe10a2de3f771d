import UserRound from 'lucide-react-native/icons/user-round';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {Avatar} from '@/entities/user/ui/Avatar';
import {IconTile} from '@/shared/ui/IconTile';

export function DriverAvatar({driverId}: {driverId: string | null}) {
  const getDriverName = useDriverName();
  return driverId ? <Avatar name={getDriverName(driverId)} /> : <IconTile icon={UserRound} tone="neutral" />;
}
