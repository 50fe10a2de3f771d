import {useTranslation} from 'react-i18next';
import type {OrderStatus} from '@domain/order';
import type {Tone} from '@/shared/theme/palette';
import {Chip} from '@/shared/ui/Chip';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  planned: 'brand',
  in_transit: 'warning',
  delivered: 'success',
  failed: 'danger',
};

export function OrderStatusChip({status}: {status: OrderStatus}) {
  const {t} = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`order.statuses.${status}`)} />;
}
