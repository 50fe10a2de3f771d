import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import type {OrderStopKind} from '@domain/stop';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {useStopText} from '@/entities/stop/model/useStopText';
import {StopMarker} from '@/entities/stop/ui/StopMarker';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createThemedStyles} from '@/shared/theme/theme';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

function StopLine({order, kind}: {order: Order; kind: OrderStopKind}) {
  const windowText = useStopText().formatWindow(order[kind]);
  return (
    <Row gap={10}>
      <StopMarker kind={kind} />
      <Column grow>
        <Text variant="secondary" color="textPrimary">
          {order[kind].address}
        </Text>
        {windowText && <Text variant="caption">{windowText}</Text>}
      </Column>
    </Row>
  );
}

interface OrderOptionProps {
  order: Order;
  isSelected: boolean;
  onPress: () => void;
}

export function OrderOption({order, isSelected, onPress}: OrderOptionProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatKilograms} = useFormatters();
  return (
    <Card
      variant="list"
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <Row justify="space-between">
        <Text variant="heading">{order.customer}</Text>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'brandText' : 'inputBorder'}
          size={26}
        />
      </Row>
      <StopLine order={order} kind="pickup" />
      <StopLine order={order} kind="delivery" />
      <Row wrap>
        <Chip icon={Weight} label={formatKilograms(order.weightKg)} />
        <HazmatPlate order={order} />
        {order.status === 'failed' && <Chip tone="danger" label={t('stop.statuses.failed')} />}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8},
  selected: {borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}`},
}));
