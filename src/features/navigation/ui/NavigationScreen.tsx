import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Route} from '@domain/route';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Column} from '@/shared/ui/Layout';
import {PermissionDeniedState} from '@/shared/ui/PermissionDeniedState';
import {Screen} from '@/shared/ui/Screen';
import {useNavigationScreen} from '../model/useNavigationScreen';
import {ActiveNavigation} from './ActiveNavigation';
import {RouteEndScreen} from './RouteEndScreen';

function LiveRoute({route}: {route: Route}) {
  const vehicle = useRouteVehicle(route);
  if (!vehicle) return <RouteEndScreen ending="noVehicle" />;
  return <ActiveNavigation route={route} vehicle={vehicle} />;
}

export function NavigationScreen({route: {params}}: ScreenProps<'Navigation'>) {
  const {t} = useTranslation();
  const {route, ending, locationPermission} = useNavigationScreen(params.routeId);

  if (ending) return <RouteEndScreen ending={ending} />;
  if (locationPermission === 'denied') {
    return (
      <Screen title={t('navigation.title')}>
        <PermissionDeniedState
          icon={MapPinOff}
          title={t('navigation.locationDenied.title')}
          message={t('navigation.locationDenied.message')}
        />
      </Screen>
    );
  }
  if (route && locationPermission === 'granted') return <LiveRoute key={route.id} route={route} />;
  return (
    <Column grow justify="center">
      <ActivityIndicator size="large" aria-label={t('common.loading')} />
    </Column>
  );
}
