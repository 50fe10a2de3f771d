import Package from 'lucide-react-native/icons/package';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import {getRouteOrders, getUndeliveredPickups, type Route} from '@domain/route';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';

/** Renders nothing when everything that was picked up has been delivered. */
export function OnBoardCard({route}: {route: Route}) {
  const {t} = useTranslation();
  const {formatKilograms} = useFormatters();
  const orders = getRouteOrders({stops: getUndeliveredPickups(route)}, useOrdersById());
  if (orders.length === 0) return null;

  return (
    <SectionCard icon={Package} title={t('daySummary.onBoard')}>
      {orders.map(order => (
        <Column key={order.id} gap={6}>
          <Text weight="medium">{order.customer}</Text>
          <Row wrap>
            <Chip icon={Weight} label={formatKilograms(order.weightKg)} />
            <HazmatPlate order={order} />
          </Row>
        </Column>
      ))}
    </SectionCard>
  );
}
