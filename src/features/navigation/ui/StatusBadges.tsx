import type {LucideIcon} from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import RouteOff from 'lucide-react-native/icons/route-off';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {TONES, type ColorName} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {FLOATING_SHADOW} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import type {Notice} from '../model/guidanceStore';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';

const ESTIMATE_TONE = {foreground: 'hazmatText', background: 'accent'} as const;

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone: {foreground: ColorName; background: ColorName};
}

function Badge({icon, label, tone}: BadgeProps) {
  const {colors} = useTheme();
  return (
    <Row role="status" style={[styles.badge, {backgroundColor: colors[tone.background]}]}>
      <Icon icon={icon} color={tone.foreground} size={20} strokeWidth={2.25} />
      <DrivingText weight="bold" color={tone.foreground}>
        {label}
      </DrivingText>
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

export function StatusBadges() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const positionSource = useGuidanceSelector(({state}) => state.positionSource);
  const notice = useGuidanceSelector(snapshot => snapshot.notice);
  const unreachableStopName = useGuidanceSelector(({failure}) => failure?.stopName);

  return (
    <>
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
      {!isOnline && <Badge icon={CloudOff} tone={TONES.warning} label={t('navigation.offline')} />}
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
});
