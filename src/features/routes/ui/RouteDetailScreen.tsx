import Ban from 'lucide-react-native/icons/ban';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {getRoutePeriod} from '@/entities/route/model/routePeriod';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import {OverlapNotices} from '@/entities/route/ui/OverlapNotices';
import {RouteNotices} from '@/entities/route/ui/RouteNotices';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {SIZES} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {useRouteDetail, type RouteDetail} from '../model/useRouteDetail';
import {AssignmentCard} from './AssignmentCard';
import {RouteOverviewCard} from './RouteOverviewCard';
import {RouteStopsCard} from './RouteStopsCard';

function RouteActions({detail}: {detail: RouteDetail}) {
  const {t} = useTranslation();
  const editProps = {icon: Pencil, label: t('routes.detail.edit'), onPress: detail.editRoute};
  if (!detail.canNavigate) return <Button {...editProps} />;
  return (
    <Row gap={12}>
      {detail.canEdit && <IconButton {...editProps} variant="filled" size={SIZES.button} />}
      <Column grow>
        <Button
          icon={Navigation}
          label={
            detail.route.status === 'active' ? t('today.continueNavigation') : t('today.startNavigation')
          }
          onPress={detail.startNavigation}
        />
      </Column>
    </Row>
  );
}

function RouteDetailView({route}: {route: Route}) {
  const {t} = useTranslation();
  const detail = useRouteDetail(route);

  return (
    <Screen
      title={t('routes.detail.title')}
      actions={<SyncBadge />}
      banner={detail.isReadOnly && <TrialBanner />}
      footer={(detail.canEdit || detail.canNavigate) && <RouteActions detail={detail} />}>
      {detail.isLive && <RouteNotices route={route} />}
      <RouteOverviewCard detail={detail} />
      <AssignmentCard detail={detail} />
      {detail.canAssign && (
        <OverlapNotices
          routeId={route.id}
          period={getRoutePeriod(route.startedAt ?? route.startAt, detail.stops)}
          vehicle={detail.vehicle}
          driverId={route.driverId}
        />
      )}
      <RouteStopsCard detail={detail} />
      {detail.canCancel && (
        <Button
          variant="danger"
          icon={Ban}
          label={t('routes.detail.cancel.action')}
          onPress={detail.cancelRoute}
        />
      )}
    </Screen>
  );
}

export function RouteDetailScreen({route: {params}}: ScreenProps<'RouteDetail'>) {
  const {t} = useTranslation();
  const route = useRoute(params.routeId);
  return route ? <RouteDetailView route={route} /> : <MissingRouteScreen title={t('routes.detail.title')} />;
}
