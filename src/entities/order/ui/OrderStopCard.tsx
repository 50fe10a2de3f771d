import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderStopKind, StopStatus} from '@domain/stop';
import {StopMarker} from '@/entities/stop/ui/StopMarker';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

interface OrderStopCardProps {
  kind: OrderStopKind;
  status?: StopStatus;
  trailing?: ReactNode;
  children: ReactNode;
}

export function OrderStopCard({kind, status, trailing, children}: OrderStopCardProps) {
  const {t} = useTranslation();
  const title = t(`stop.kinds.${kind}`);
  return (
    <Card role="group" aria-label={title}>
      <Row wrap justify="space-between">
        <Row gap={12}>
          <StopMarker kind={kind} status={status} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Row>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
