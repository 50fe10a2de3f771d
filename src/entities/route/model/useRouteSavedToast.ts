import {useTranslation} from 'react-i18next';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useToast} from '@/shared/ui/ToastProvider';
import {useDriverName} from './useDriverName';

/** Returns a function that confirms a stored change of a route. */
export function useRouteSavedToast(): (assignedDriverId?: string | null) => void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const isOnline = useIsOnline();
  const getDriverName = useDriverName();

  return assignedDriverId => {
    const onlineMessage = assignedDriverId
      ? t('route.assigned', {name: getDriverName(assignedDriverId)})
      : t('route.saved');
    showToast({message: isOnline ? onlineMessage : t('route.savedOffline')});
  };
}
