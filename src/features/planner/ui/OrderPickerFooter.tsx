import {useTranslation} from 'react-i18next';
import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import type {Vehicle} from '@domain/vehicle';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {ValueRow} from '@/shared/ui/ValueRow';
import type {OrderPickerModel} from '../model/useOrderPicker';
import type {RoutePlanner} from '../model/useRoutePlanner';

/** A total above the payload is only a warning, because the orders need not be on board together. */
function TotalWeight({weightKg, vehicle}: {weightKg: number; vehicle: Vehicle | undefined}) {
  const {t} = useTranslation();
  const {formatKilograms} = useFormatters();
  const label = t('orders.detail.load');
  if (!vehicle?.payloadKg) return <ValueRow label={label} value={formatKilograms(weightKg)} />;

  const fraction = weightKg / vehicle.payloadKg;
  return (
    <Column gap={6}>
      <ValueRow
        label={label}
        value={`${formatKilograms(weightKg)} / ${formatKilograms(vehicle.payloadKg)}`}
      />
      <ProgressBar
        label={label}
        fraction={Math.min(1, fraction)}
        color={fraction > 1 ? 'warning' : 'brand'}
      />
    </Column>
  );
}

export function OrderPickerFooter({picker, planner}: {picker: OrderPickerModel; planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {selectedOrders, totalWeightKg, exceedsStopLimit} = picker;
  return (
    <>
      {exceedsStopLimit ? (
        <Banner tone="danger" message={t('errors.too_many_stops', {max: MAX_ROUTE_STOP_COUNT})} />
      ) : (
        <TotalWeight weightKg={totalWeightKg} vehicle={planner.draft.vehicle} />
      )}
      <Button
        label={t('planner.orders.add', {count: selectedOrders.length})}
        isDisabled={exceedsStopLimit}
        onPress={() => planner.addOrders(selectedOrders)}
      />
    </>
  );
}
