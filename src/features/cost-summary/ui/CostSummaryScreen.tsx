import Euro from 'lucide-react-native/icons/euro';
import {useTranslation} from 'react-i18next';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {CostSummaryView} from './CostSummaryView';

function SavedRouteCosts({routeId}: {routeId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute(routeId);
  if (!route) return <MissingRouteScreen title={t('costSummary.title')} />;
  if (route.plan) return <CostSummaryView plan={route.plan} stops={route.stops} />;
  return (
    <Screen title={t('costSummary.title')}>
      <EmptyState
        icon={Euro}
        title={t('costSummary.unavailable.title')}
        message={t('costSummary.unavailable.message')}>
        <Button
          variant="secondary"
          label={t('today.routeDetails')}
          onPress={() => navigation.popTo('RouteDetail', {routeId})}
        />
      </EmptyState>
    </Screen>
  );
}

export function CostSummaryScreen({route: {params}}: ScreenProps<'CostSummary'>) {
  return 'routeId' in params ? <SavedRouteCosts routeId={params.routeId} /> : <CostSummaryView {...params} />;
}
