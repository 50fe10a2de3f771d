import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderStopKind, RouteStop} from '@domain/stop';
import {useStopText} from '@/entities/stop/model/useStopText';
import {createThemedStyles} from '@/shared/theme/theme';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {splitAddress} from '../model/splitAddress';

interface ReferenceDateProps {
  /** Times on this day are shown without a date. */
  referenceDate: Date;
}

function StopLine({stop, referenceDate}: {stop: RouteStop} & ReferenceDateProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatStopTime, formatWindow} = useStopText(referenceDate);
  const {locality, street} = splitAddress(stop.address);
  const timeText =
    stop.status === 'done' && stop.finishedAt
      ? formatStopTime(stop.finishedAt, stop.timeZone)
      : formatWindow(stop);

  return (
    <Row>
      <View style={[styles.marker, stop.kind === 'pickup' && styles.pickupMarker]} />
      <Row grow gap={6} align="baseline">
        <Text numberOfLines={1}>{locality}</Text>
        <Text variant="secondary" numberOfLines={1} style={styles.street}>
          {street}
        </Text>
      </Row>
      <Text variant="secondary" align="right" style={styles.time}>
        {timeText ?? t('order.anyTime')}
      </Text>
    </Row>
  );
}

export function OrderStopLines({
  pickup,
  delivery,
  referenceDate,
}: Record<OrderStopKind, RouteStop> & ReferenceDateProps) {
  const styles = useStyles();
  return (
    <View>
      <StopLine stop={pickup} referenceDate={referenceDate} />
      <Column gap={2} style={styles.connector}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Column>
      <StopLine stop={delivery} referenceDate={referenceDate} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {width: 10, height: 10, marginRight: 2, borderRadius: 5, backgroundColor: colors.brand},
  pickupMarker: {borderRadius: 3, backgroundColor: colors.textPrimary},
  connector: {marginLeft: 4, marginVertical: -2},
  dot: {width: 2, height: 2, borderRadius: 1, backgroundColor: colors.inputBorder},
  street: {flex: 1},
  time: {maxWidth: '55%'},
}));
