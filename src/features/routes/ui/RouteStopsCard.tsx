import MapPin from 'lucide-react-native/icons/map-pin';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {findReturnStop} from '@domain/optimization';
import {shortenAddress} from '@/entities/place/model/addressText';
import {BreakRows} from '@/entities/route/ui/BreakRows';
import {IconMarker} from '@/entities/route/ui/IconMarker';
import {useStopText} from '@/entities/stop/model/useStopText';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import type {RouteDetail} from '../model/useRouteDetail';

export function RouteStopsCard({
  detail: {route, now, stops, isLive, isPlanStale, openStop},
}: {
  detail: RouteDetail;
}) {
  const {t} = useTranslation();
  // The screen names the day of the route, so its times need no date until the route is under way.
  const referenceDate = route.status === 'active' ? now : new Date(route.startAt);
  const {formatStopTime} = useStopText(referenceDate);
  const {start, plan} = route;
  const returnStop = findReturnStop({start, stops});

  return (
    <SectionCard title={t('routeFigures.stopCount', {count: stops.length})}>
      <ListRow
        leading={<IconMarker icon={MapPin} tone="neutral" />}
        title={t('route.start')}
        subtitle={shortenAddress(start.address)}
        trailing={
          <Text weight="bold">{formatStopTime(route.startedAt ?? route.startAt, start.timeZone)}</Text>
        }
      />
      {stops.map((stop, index) => (
        <Fragment key={stop.id}>
          {plan && isLive && !isPlanStale && <BreakRows plan={plan} stop={stop} />}
          <StopRow
            stop={stop === returnStop ? {...stop, name: t('planner.options.returnToStart')} : stop}
            referenceDate={referenceDate}
            stopNumber={index + 1}
            onPress={stop.orderId ? () => openStop(stop) : undefined}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}
