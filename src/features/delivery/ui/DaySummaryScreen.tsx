import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Route} from '@domain/route';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useOpenRootScreen} from '@/shared/navigation/rootScreens';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {isUserChange} from '@/shared/sync/queue';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {useSyncState} from '@/shared/sync/useSync';
import {TONES, type Tone} from '@/shared/theme/palette';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Illustration} from '@/shared/ui/Illustration';
import {Column, Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';
import {getDaySummary} from '../model/daySummary';
import {OnBoardCard} from './OnBoardCard';

function CountTile({count, label, tone}: {count: number; label: string; tone: Tone}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[count === 0 ? 'neutral' : tone];
  return (
    <Column accessible align="center" style={[styles.countTile, {backgroundColor: colors[background]}]}>
      <Text variant="figure" color={foreground}>
        {count}
      </Text>
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Column>
  );
}

function FiguresCard({route}: {route: Route}) {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatKilograms} = useFormatters();
  const summary = getDaySummary(route, useOrdersById());
  return (
    <Card>
      <Row wrap>
        <CountTile tone="brand" count={summary.pickedUpCount} label={t('daySummary.pickedUp')} />
        <CountTile tone="success" count={summary.deliveredCount} label={t('pod.delivered')} />
        <CountTile tone="danger" count={summary.failedCount} label={t('stop.statuses.failed')} />
      </Row>
      <ValueRow label={t('daySummary.duration')} value={formatDuration(summary.durationMin)} />
      {route.plan && (
        <ValueRow
          label={t('daySummary.plannedDistance')}
          value={formatDistance(route.plan.directions.distanceKm)}
        />
      )}
      <ValueRow label={t('daySummary.weight')} value={formatKilograms(summary.deliveredKg)} />
    </Card>
  );
}

export function DaySummaryScreen({route: {params}, navigation}: ScreenProps<'DaySummary'>) {
  const {t} = useTranslation();
  const route = useRoute(params.routeId);
  const hasUnsentWork = useSyncState(state => state.queue.some(isUserChange));
  const isOnline = useIsOnline();
  const openRootScreen = useOpenRootScreen();
  if (!route) return <MissingRouteScreen title={t('daySummary.title')} />;

  const unsentMessage = isOnline ? t('sync.messages.syncing') : t('pod.unsyncedHint');

  return (
    <Screen
      title={t('daySummary.title')}
      actions={<SyncBadge />}
      footer={<Button label={t('common.done')} onPress={() => openRootScreen('Today')} />}>
      <Column gap={4} align="center">
        <Illustration icon={Flag} />
        <Text role="heading" variant="figure" align="center">
          {t('daySummary.heading')}
        </Text>
        <Text color="textSecondary" align="center">
          {hasUnsentWork ? unsentMessage : t('daySummary.allSent')}
        </Text>
      </Column>
      <OnBoardCard route={route} />
      <FiguresCard route={route} />
      <SectionCard title={t('daySummary.stops')}>
        {route.stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            stopNumber={index + 1}
            onPress={() => navigation.navigate('StopDetail', {routeId: route.id, stopId: stop.id})}
          />
        ))}
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countTile: {flexGrow: 1, minWidth: '30%', padding: 10, borderRadius: RADII.listCard},
});
