import type {LucideIcon} from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {selectRouteGapM, selectStatus, type GuidanceStatus} from '../model/selectors';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {DrivingText} from './DrivingText';
import {ManeuverStep} from './ManeuverStep';

type WaitingStatus = Exclude<GuidanceStatus, 'guiding'>;

const STATUS_ICONS: Record<WaitingStatus, LucideIcon> = {
  searching: Satellite,
  lost: LocateOff,
  routing: Route,
  refused: OctagonAlert,
  joining: TriangleAlert,
};

function StatusMessage({status}: {status: WaitingStatus}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const failure = useGuidanceSelector(snapshot => (status === 'routing' ? snapshot.failure : null));
  const distance = useFormatters().formatDistance(useGuidanceSelector(selectRouteGapM) / 1000);
  const isWarning = failure !== null || status === 'refused' || status === 'joining';

  return (
    <Row role="alert" gap={18} style={styles.status}>
      <Icon
        icon={failure ? RouteOff : STATUS_ICONS[status]}
        color={isWarning ? 'accent' : 'onBrand'}
        size={44}
      />
      <Column grow gap={2}>
        <DrivingText variant="title" color="onBrand">
          {failure ? t('navigation.offRoute') : t(`navigation.statuses.${status}.title`, {distance})}
        </DrivingText>
        <DrivingText color="onHeaderSecondary">
          {failure ? getErrorMessage(failure.error) : t(`navigation.statuses.${status}.message`)}
        </DrivingText>
      </Column>
    </Row>
  );
}

export function ManeuverBanner({siteName}: {siteName: string}) {
  const styles = useStyles();
  const status = useGuidanceSelector(selectStatus);
  return (
    <View style={styles.banner}>
      {status === 'guiding' ? <ManeuverStep siteName={siteName} /> : <StatusMessage status={status} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {borderRadius: RADII.sectionCard, backgroundColor: colors.navy, boxShadow: FLOATING_SHADOW},
  status: {minHeight: 98, paddingHorizontal: 20, paddingVertical: 12},
}));
