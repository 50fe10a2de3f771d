import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {useRouteVehicle} from '@/entities/route/model/useRoutes';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

export function OrderRouteCard({route}: {route: Route}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDay} = useFormatters();
  const vehicle = useRouteVehicle(route);
  const getDriverName = useDriverName();

  return (
    <Card>
      <ListRow
        title={t('orders.detail.route', {day: formatDay(route.startAt, route.start.timeZone)})}
        subtitle={joinParts(getDriverName(route.driverId), vehicle?.name)}
        leading={<IconTile icon={RouteIcon} />}
        onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
      />
    </Card>
  );
}
