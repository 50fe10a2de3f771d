import Euro from 'lucide-react-native/icons/euro';
import {useTranslation} from 'react-i18next';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {CostSummaryView} from './CostSummaryView';

function SavedRouteCosts({routeId}: {routeId: string}) {
  const {t} = useTranslation();
  const route = useRoute(routeId);
  if (!route) return <MissingRouteScreen title={t('costSummary.title')} />;
  if (route.plan) return <CostSummaryView plan={route.plan} stops={route.stops} />;
  return (
    <Screen title={t('costSummary.title')}>
      <EmptyState
        icon={Euro}
        title={t('costSummary.unavailable.title')}
        message={t('costSummary.unavailable.message')}
      />
    </Screen>
  );
}

export function CostSummaryScreen({route: {params}}: ScreenProps<'CostSummary'>) {
  return 'routeId' in params ? <SavedRouteCosts routeId={params.routeId} /> : <CostSummaryView {...params} />;
}
