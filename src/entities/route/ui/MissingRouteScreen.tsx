import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from '@/shared/sync/UnavailableScreen';

/** Replaces a screen whose route the user can no longer see. */
export function MissingRouteScreen({title}: {title: string}) {
  const {t} = useTranslation();
  return (
    <UnavailableScreen
      screenTitle={title}
      icon={RouteOff}
      title={t('routes.detail.missing.title')}
      message={t('routes.detail.missing.message')}
    />
  );
}
