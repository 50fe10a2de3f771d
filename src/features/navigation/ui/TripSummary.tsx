import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RouteStop} from '@domain/stop';
import {MINUTE_MS, type Instant} from '@domain/time';
import {useStopText} from '@/entities/stop/model/useStopText';
import {WindowStatusChip} from '@/entities/stop/ui/WindowStatusChip';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {SIZES} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {Touchable} from '@/shared/ui/Touchable';
import {selectDistanceM} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';

function RemainingTrip({stopName, eta}: {stopName: string; eta: Instant | null}) {
  const {formatDistance, formatDuration} = useFormatters();
  const remaining = useGuidanceSelector(snapshot =>
    snapshot.leg && eta && !snapshot.state.isArrivalOffered
      ? {
          durationMin: Math.max(1, Math.round((Date.parse(eta) - snapshot.nowMs) / MINUTE_MS)),
          distanceM: selectDistanceM(snapshot, snapshot.leg.course.endOffsetM),
        }
      : null,
  );
  return (
    <DrivingText color="textSecondary" numberOfLines={remaining ? 2 : 3}>
      {joinParts(
        remaining && formatDuration(remaining.durationMin),
        remaining && formatDistance(remaining.distanceM / 1000),
        stopName,
      )}
    </DrivingText>
  );
}

interface TripSummaryProps {
  stop: RouteStop;
  isExpanded: boolean;
  onToggle: () => void;
  onEnd: () => void;
}

export function TripSummary({stop, isExpanded, onToggle, onEnd}: TripSummaryProps) {
  const {t} = useTranslation();
  const {formatStopTime} = useStopText();
  const forecastEta = useGuidanceSelector(
    ({forecast}) => forecast?.etas.find(({stopId}) => stopId === stop.id)?.eta,
  );
  const eta = stop.arrivedAt ?? forecastEta ?? null;

  return (
    <Row gap={12}>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={isExpanded ? t('navigation.hideStops') : t('navigation.showStops')}
        onPress={onToggle}
        style={styles.summary}>
        <Row wrap style={styles.etaRow}>
          {eta ? <DrivingText variant="figure">{formatStopTime(eta, stop.timeZone)}</DrivingText> : null}
          <WindowStatusChip stop={stop} eta={eta} />
        </Row>
        <RemainingTrip stopName={stop.name} eta={stop.arrivedAt ? null : eta} />
      </Touchable>
      <IconButton
        variant="filled"
        size={SIZES.drivingTouchTarget}
        icon={X}
        label={t('navigation.end')}
        onPress={onEnd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, justifyContent: 'center', minHeight: SIZES.drivingTouchTarget},
  etaRow: {rowGap: 0},
});
