import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/services';
import {Banner} from '@/shared/ui/Banner';
import type {LocationStatus} from '../model/useCurrentPlace';

/** Explains why the phone's position is missing. Renders nothing for the other statuses. */
export function LocationBanner({status}: {status: LocationStatus}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  if (status !== 'denied' && status !== 'unavailable') return null;

  const settingsAction = {label: t('common.openSettings'), onPress: () => void permissions.openSettings()};
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={t(`place.location.${status}`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
