import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {Skeleton, SkeletonList} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import {useToday} from '../model/useToday';
import {CurrentRoute} from './CurrentRoute';
import {OtherRouteRow} from './OtherRouteRow';

function TodayContent() {
  const {t} = useTranslation();
  const {
    route,
    otherRoutes,
    initialSync,
    canCreateRoute,
    needsFirstVehicle,
    canPlanRoute,
    selectRoute,
    planRoute,
    createRoute,
    addVehicle,
  } = useToday();

  const createButton = canCreateRoute && (
    <Button
      variant={route || needsFirstVehicle ? 'secondary' : 'primary'}
      icon={Search}
      label={t('today.createRoute')}
      onPress={createRoute}
    />
  );

  if (route) {
    return (
      <>
        <CurrentRoute route={route} />
        {otherRoutes.length > 0 && (
          <Text role="heading" variant="label">
            {t('today.otherRoutes')}
          </Text>
        )}
        {otherRoutes.map(otherRoute => (
          <OtherRouteRow key={otherRoute.id} route={otherRoute} onPress={() => selectRoute(otherRoute.id)} />
        ))}
        {createButton}
      </>
    );
  }

  if (initialSync.error) return <ErrorState error={initialSync.error} onRetry={initialSync.retry} />;
  if (initialSync.isPending) {
    return (
      <>
        <Skeleton height={240} />
        <SkeletonList />
      </>
    );
  }

  return (
    <EmptyState
      icon={Navigation}
      title={t('today.empty.title')}
      message={needsFirstVehicle ? t('today.empty.firstVehicleMessage') : t('today.empty.message')}>
      {needsFirstVehicle && <Button icon={Truck} label={t('vehicle.add')} onPress={addVehicle} />}
      {createButton}
      {canPlanRoute && (
        <Button variant="secondary" icon={Route} label={t('routes.plan')} onPress={planRoute} />
      )}
    </EmptyState>
  );
}

export function TodayScreen() {
  const {t} = useTranslation();
  return (
    <Screen isRoot title={t('bottomBar.Today')} actions={<SyncBadge />}>
      <TodayContent />
    </Screen>
  );
}
