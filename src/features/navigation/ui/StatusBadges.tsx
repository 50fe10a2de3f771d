import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import RouteOff from 'lucide-react-native/icons/route-off';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BanConflict} from '@domain/banConflicts';
import {useStopText} from '@/entities/stop/model/useStopText';
import {useCountryName} from '@/entities/toll/model/useCountryName';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {TONES, type ColorName} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {FLOATING_SHADOW} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import type {Notice} from '../model/guidanceStore';
import {selectBanConflict, selectDistanceM} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';

const ESTIMATE_TONE = {foreground: 'hazmatText', background: 'accent'} as const;
const PROHIBITION_TONE = {foreground: 'cardBackground', background: 'danger'} as const;

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  detail?: string | null;
  tone: {foreground: ColorName; background: ColorName};
}

function Badge({icon, label, detail, tone}: BadgeProps) {
  const {colors} = useTheme();
  return (
    <Row role="status" style={[styles.badge, {backgroundColor: colors[tone.background]}]}>
      <Icon icon={icon} color={tone.foreground} size={20} strokeWidth={2.25} />
      <Column style={styles.text}>
        <DrivingText weight="bold" color={tone.foreground}>
          {label}
        </DrivingText>
        {detail ? (
          <DrivingText variant="secondary" weight="medium" color={tone.foreground}>
            {detail}
          </DrivingText>
        ) : null}
      </Column>
    </Row>
  );
}

function NoticeBadge({notice}: {notice: Notice}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  if (notice.type !== 'time_saved')
    return <Badge icon={Info} tone={TONES.brand} label={t(`navigation.notices.${notice.type}`)} />;
  const duration = formatDuration(notice.timeSavedMin);
  return <Badge icon={Zap} tone={TONES.success} label={t('navigation.notices.time_saved', {duration})} />;
}

function BanBadge({conflict: {nationalRule, offsetM, startsAt, endsAt, timeZone}}: {conflict: BanConflict}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const getCountryName = useCountryName();
  const distanceM = useGuidanceSelector(snapshot => selectDistanceM(snapshot, offsetM));
  const period = useStopText().formatWindow({windowStart: startsAt, windowEnd: endsAt, timeZone});

  if (nationalRule) {
    const title = t(`drivingBan.titles.${nationalRule.reason}`, {
      country: getCountryName(nationalRule.country),
    });
    return <Badge icon={Ban} tone={TONES.warning} label={title} detail={period} />;
  }
  const hazard = t('timedBan.label');
  const label =
    distanceM > 0 ? t('navigation.hazardIn', {hazard, distance: formatDistance(distanceM / 1000)}) : hazard;
  return <Badge icon={Ban} tone={PROHIBITION_TONE} label={label} detail={period} />;
}

export function StatusBadges({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const positionSource = useGuidanceSelector(({state}) => state.positionSource);
  const notice = useGuidanceSelector(snapshot => snapshot.notice);
  const unreachableStopName = useGuidanceSelector(({failure}) => failure?.stopName);
  const banConflict = useGuidanceSelector(selectBanConflict);
  const hasRoomForOfflineBadge = !(isCompact && banConflict);

  return (
    <>
      {banConflict && <BanBadge conflict={banConflict} />}
      {positionSource === 'estimate' && (
        <Badge icon={Radar} tone={ESTIMATE_TONE} label={t('navigation.sensorEstimate')} />
      )}
      {positionSource === 'lost' && (
        <Badge icon={LocateOff} tone={TONES.danger} label={t('navigation.gpsLost')} />
      )}
      {unreachableStopName ? (
        <Badge
          icon={RouteOff}
          tone={TONES.danger}
          label={t('navigation.noRouteTo', {name: unreachableStopName})}
        />
      ) : null}
      {notice && <NoticeBadge notice={notice} />}
      {!isOnline && hasRoomForOfflineBadge && (
        <Badge icon={CloudOff} tone={TONES.warning} label={t('navigation.offline')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 18,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
