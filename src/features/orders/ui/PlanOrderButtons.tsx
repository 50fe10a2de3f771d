import ListPlus from 'lucide-react-native/icons/list-plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {getRouteOrderIds, isOwnTrip, isRouteLive, type Route} from '@domain/route';
import {isStopOpen} from '@domain/stop';
import {canManageRoute} from '@domain/sync/permissions';
import {splitAddress} from '@/entities/place/model/addressText';
import {useDriverName} from '@/entities/route/model/useDriverName';
import {useRoutePeriodText} from '@/entities/route/model/useRoutePeriods';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {DriverAvatar} from '@/entities/route/ui/DriverAvatar';
import {useMember} from '@/entities/user/model/member';
import {joinParts} from '@/shared/i18n/joinParts';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useNow} from '@/shared/lib/useNow';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {OptionSheet} from '@/shared/ui/OptionSheet';

function listRemainingLocalities({stops}: Route): string[] {
  const deliveries = stops.filter(stop => stop.kind === 'delivery' && isStopOpen(stop));
  return [...new Set(deliveries.map(stop => splitAddress(stop.address).locality))];
}

interface RouteSheetProps {
  routes: Route[];
  onSelect: (routeId: string) => void;
  onClose: () => void;
}

function RouteSheet({routes, onSelect, onClose}: RouteSheetProps) {
  const {t} = useTranslation();
  const getDriverName = useDriverName();
  const getPeriodText = useRoutePeriodText(useNow());
  const options = routes.map(route => ({
    value: route.id,
    leading: <DriverAvatar driverId={route.driverId} />,
    label: getDriverName(route.driverId),
    description: joinParts(getPeriodText(route), ...listRemainingLocalities(route)),
    warning: route.status === 'active' ? t('route.statuses.active') : undefined,
  }));
  return (
    <OptionSheet
      title={t('orders.detail.addToRoute')}
      options={options}
      value={null}
      onChange={onSelect}
      onClose={onClose}
    />
  );
}

interface PlanOrderButtonsProps {
  order: Order;
  /** `routeId` is undefined for a new route. */
  onPlan: (routeId?: string) => void;
}

export function PlanOrderButtons({order, onPlan}: PlanOrderButtonsProps) {
  const {t} = useTranslation();
  const {user} = useMember();
  const routeSheet = useDisclosure();
  const routes = useRoutes()
    .filter(route => isRouteLive(route) && canManageRoute(user, route) && !isOwnTrip(route, route.createdBy))
    // A failed order keeps its stops on the route on which it failed.
    .filter(route => !getRouteOrderIds(route).includes(order.id));

  return (
    <Row wrap gap={12}>
      {routes.length > 0 && (
        <Button
          variant="secondary"
          icon={ListPlus}
          label={t('orders.detail.addToRoute')}
          onPress={routeSheet.open}
          style={styles.button}
        />
      )}
      <Button
        icon={RouteIcon}
        label={order.status === 'failed' ? t('orders.detail.planAgain') : t('orders.detail.plan')}
        onPress={onPlan}
        style={styles.button}
      />
      {routeSheet.isOpen && <RouteSheet routes={routes} onSelect={onPlan} onClose={routeSheet.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
