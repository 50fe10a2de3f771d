import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import Weight from 'lucide-react-native/icons/weight';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {sumBy} from '@domain/arrays';
import {createOrderStop, type Order} from '@domain/order';
import {getLocalDayIndex} from '@domain/timeZone';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {OrderStatusChip} from '@/entities/order/ui/OrderStatusChip';
import {OrderStopLines} from '@/entities/order/ui/OrderStopLines';
import {useDayText} from '@/shared/i18n/useDayText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {SIZES} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {PickerRow} from '../model/pickerRows';
import type {OrderPickerModel} from '../model/useOrderPicker';

interface SelectionProps {
  isSelected: boolean;
  onPress: () => void;
}

function SelectionMark({isSelected}: {isSelected: boolean}) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'brandText' : 'inputBorder'}
      size={26}
    />
  );
}

function GroupOption({isSelected, onPress, children}: PropsWithChildren<SelectionProps>) {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={useStyles().group}>
      <Row grow wrap>
        {children}
      </Row>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

function OrderOption({
  order,
  referenceDate,
  isSelected,
  onPress,
}: {order: Order; referenceDate: Date} & SelectionProps) {
  const styles = useStyles();
  const {formatKilograms} = useFormatters();
  const isFailed = order.status === 'failed';
  return (
    <Card
      variant="list"
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <Row gap={12}>
        <Column grow>
          <Text weight="bold">{order.customer}</Text>
        </Column>
        <Text variant="secondary">{formatKilograms(order.weightKg)}</Text>
        <SelectionMark isSelected={isSelected} />
      </Row>
      <OrderStopLines
        pickup={createOrderStop(order, 'pickup')}
        delivery={createOrderStop(order, 'delivery')}
        referenceDate={referenceDate}
      />
      {(isFailed || order.hazardClass !== null) && (
        <Row wrap>
          <HazmatPlate order={order} />
          {isFailed && <OrderStatusChip status="failed" />}
        </Row>
      )}
    </Card>
  );
}

/** An order, or a heading that selects all orders of its day or locality. */
export function OrderPickerRow({row, picker}: {row: PickerRow; picker: OrderPickerModel}) {
  const {t} = useTranslation();
  const {clock, system} = useServices();
  const {formatKilograms, formatNumber} = useFormatters();
  const getDayText = useDayText();
  const nowMs = clock.getNow().getTime();
  const orders = row.type === 'order' ? [row.order] : row.orders;
  const selection = {isSelected: picker.areSelected(orders), onPress: () => picker.toggleOrders(orders)};

  switch (row.type) {
    case 'order':
      return <OrderOption {...selection} order={row.order} referenceDate={new Date(row.epochMs ?? nowMs)} />;
    case 'day':
      return (
        <GroupOption {...selection}>
          <Text variant="label">
            {row.dayIndex === null
              ? t('orders.noDate')
              : getDayText(row.dayIndex, getLocalDayIndex(nowMs, system.getTimeZone()))}
          </Text>
        </GroupOption>
      );
    case 'locality':
      return (
        <GroupOption {...selection}>
          <Text variant="heading">{row.locality}</Text>
          <Chip icon={Package} label={formatNumber(orders.length)} />
          <Chip icon={Weight} label={formatKilograms(sumBy(orders, order => order.weightKg))} />
        </GroupOption>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  // The touch target extends over the gaps of the list, and the mark lines up with those inside the cards.
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.touchTarget,
    marginVertical: -6,
    paddingVertical: 6,
    paddingRight: 17,
  },
  card: {gap: 6, paddingVertical: 12},
  selected: {borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}`},
}));
