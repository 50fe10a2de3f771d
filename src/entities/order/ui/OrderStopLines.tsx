import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderStopKind, RouteStop} from '@domain/stop';
import {splitAddress} from '@/entities/place/model/addressText';
import {useStopText} from '@/entities/stop/model/useStopText';
import {createThemedStyles} from '@/shared/theme/theme';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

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
    <Row align="stretch">
      <Column align="center" style={styles.rail}>
        <View style={[styles.marker, stop.kind === 'pickup' && styles.pickupMarker]} />
        {stop.kind === 'pickup' && (
          <Column grow justify="space-evenly">
            <View style={styles.dot} />
            <View style={styles.dot} />
            <View style={styles.dot} />
          </Column>
        )}
      </Column>
      <Row grow wrap gap={6} align="baseline" style={styles.place}>
        <Text>{locality}</Text>
        <Text variant="secondary" numberOfLines={1}>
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
  return (
    <Column gap={6}>
      <StopLine stop={pickup} referenceDate={referenceDate} />
      <StopLine stop={delivery} referenceDate={referenceDate} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand},
  pickupMarker: {borderRadius: 3, backgroundColor: colors.textPrimary},
  // Extends to the marker of the next line.
  rail: {marginTop: 6, marginBottom: -12, marginRight: 2},
  dot: {width: 2, height: 2, borderRadius: 1, backgroundColor: colors.inputBorder},
  place: {rowGap: 0},
  time: {maxWidth: '55%'},
}));
