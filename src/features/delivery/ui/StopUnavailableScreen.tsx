import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from '@/shared/sync/UnavailableScreen';

export function StopUnavailableScreen() {
  const {t} = useTranslation();
  return (
    <UnavailableScreen
      screenTitle={t('stop.kinds.waypoint')}
      icon={MapPinOff}
      title={t('stopDetail.gone.title')}
      message={t('stopDetail.gone.message')}
    />
  );
}
