import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

/** Replaces a screen whose route the user can no longer see. */
export function MissingRouteScreen({title}: {title: string}) {
  const {t} = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={RouteOff}
        title={t('routes.detail.missing.title')}
        message={t('routes.detail.missing.message')}
      />
    </Screen>
  );
}
