import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getWindowStatus} from '@domain/schedule';
import type {RouteStop} from '@domain/stop';
import {shortenAddress} from '@/entities/place/model/addressText';
import {joinParts} from '@/shared/i18n/joinParts';
import {TONES, type Tone} from '@/shared/theme/palette';
import {Column} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {useStopText} from '../model/useStopText';
import {StopMarker} from './StopMarker';
import {WINDOW_STATUS_STYLES} from './windowStatusStyles';

const STATUS_TONES = {arrived: 'brand', done: 'success', failed: 'danger'} as const;

function StatusText({tone, label}: {tone: Tone; label: string}) {
  return (
    <Text variant="caption" weight="bold" align="right" color={TONES[tone].foreground}>
      {label}
    </Text>
  );
}

function StopStatus({stop}: {stop: RouteStop}) {
  const {t} = useTranslation();
  const {formatWindowStatus} = useStopText();
  if (stop.status !== 'pending')
    return <StatusText tone={STATUS_TONES[stop.status]} label={t(`stop.statuses.${stop.status}`)} />;
  if (!stop.eta || !(stop.windowStart ?? stop.windowEnd)) return null;
  return (
    <StatusText
      tone={WINDOW_STATUS_STYLES[getWindowStatus(stop.eta, stop)].tone}
      label={formatWindowStatus(stop.eta, stop)}
    />
  );
}

interface StopProgressProps {
  stop: RouteStop;
  /** Times on this day, by default today, are shown without a date. */
  referenceDate?: Date;
}

/** The ETA of a pending stop, or else the time of its last event, above its status. */
export function StopProgress({stop, referenceDate}: StopProgressProps) {
  const {formatStopTime} = useStopText(referenceDate);
  const instant = stop.status === 'pending' ? stop.eta : (stop.finishedAt ?? stop.arrivedAt);
  return (
    <Column style={styles.progress}>
      {instant !== null && (
        <Text weight="bold" align="right">
          {formatStopTime(instant, stop.timeZone)}
        </Text>
      )}
      <StopStatus stop={stop} />
    </Column>
  );
}

interface StopRowProps extends StopProgressProps {
  stopNumber: number;
  onPress?: () => void;
}

export function StopRow({stop, stopNumber, referenceDate, onPress}: StopRowProps) {
  const {t} = useTranslation();
  const {formatWindow} = useStopText(referenceDate);
  return (
    <ListRow
      title={stop.name}
      // Both stops of an order have the customer's name, so the address tells them apart.
      subtitle={shortenAddress(stop.address, stop.name)}
      caption={joinParts(t(`stop.kinds.${stop.kind}`), formatWindow(stop))}
      leading={<StopMarker kind={stop.kind} stopNumber={stopNumber} status={stop.status} />}
      trailing={<StopProgress stop={stop} referenceDate={referenceDate} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({progress: {maxWidth: '38%'}});
