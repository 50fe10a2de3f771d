import {useTranslation} from 'react-i18next';
import type {RouteStatus} from '@domain/route';
import type {Tone} from '@/shared/theme/palette';
import {Chip} from '@/shared/ui/Chip';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  draft: 'neutral',
  assigned: 'brand',
  active: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

export function RouteStatusChip({status}: {status: RouteStatus}) {
  const {t} = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`route.statuses.${status}`)} />;
}
