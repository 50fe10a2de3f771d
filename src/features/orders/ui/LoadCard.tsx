import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useHazmatText} from '@/entities/order/model/useHazmatText';
import {BarcodeList} from '@/entities/order/ui/BarcodeList';
import {HazardDiamond} from '@/entities/order/ui/HazardDiamond';
import {HazmatPlate} from '@/entities/order/ui/HazmatPlate';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Divider} from '@/shared/ui/Divider';
import {Column, Row} from '@/shared/ui/Layout';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';

export function LoadCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const {formatKilograms} = useFormatters();
  const {describeHazardClass, describeTunnelCode} = useHazmatText();
  const {hazardClass, tunnelCode, barcodes} = order;

  return (
    <SectionCard
      icon={Package}
      title={t('orders.detail.load')}
      trailing={<Text variant="heading">{formatKilograms(order.weightKg)}</Text>}>
      {hazardClass && (
        <>
          <Divider />
          <Row gap={12}>
            <HazardDiamond hazardClass={hazardClass} size={72} />
            <Column grow gap={4} align="flex-start">
              <Text weight="medium">{describeHazardClass(hazardClass)}</Text>
              <HazmatPlate order={order} />
              {tunnelCode && <Text variant="secondary">{describeTunnelCode(tunnelCode)}</Text>}
            </Column>
          </Row>
        </>
      )}
      {barcodes.length > 0 && (
        <>
          <Divider />
          <Text variant="label">{t('order.barcodeCount', {count: barcodes.length})}</Text>
          <BarcodeList barcodes={barcodes} />
        </>
      )}
    </SectionCard>
  );
}
