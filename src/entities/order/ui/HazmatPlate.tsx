import {useTranslation} from 'react-i18next';
import type {OrderFields} from '@domain/order';
import {joinParts} from '@/shared/i18n/joinParts';
import {Chip} from '@/shared/ui/Chip';

/** Renders nothing for an order without a hazard class. */
export function HazmatPlate({order}: {order: Pick<OrderFields, 'hazardClass' | 'unNumber' | 'tunnelCode'>}) {
  const {t} = useTranslation();
  const {hazardClass, unNumber, tunnelCode} = order;
  if (!hazardClass) return null;
  return (
    <Chip
      tone="hazmat"
      label={joinParts(hazardClass, unNumber && t('hazmat.unNumber', {unNumber}), tunnelCode)}
    />
  );
}
