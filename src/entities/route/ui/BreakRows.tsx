import Bed from 'lucide-react-native/icons/bed';
import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {IconMarker} from './IconMarker';

const BREAK_ICONS = {break: Coffee, daily_rest: Bed};

/** Lists the breaks on the leg that leads to `stop`, until the stop is reached. */
export function BreakRows({plan, stop}: {plan: RoutePlan; stop: RouteStop}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  if (stop.status !== 'pending') return null;

  return plan.breaks
    .filter(({stopIndex}) => plan.stopIds[stopIndex] === stop.id)
    .map(({kind, startsAt, legDrivingMin, durationMin}) => (
      <ListRow
        key={startsAt}
        leading={<IconMarker icon={BREAK_ICONS[kind]} tone="warning" />}
        title={t(`route.breaks.${kind}`)}
        subtitle={
          legDrivingMin < 1
            ? t('route.breaks.beforeDriving')
            : t('route.breaks.afterDriving', {duration: formatDuration(legDrivingMin)})
        }
        trailing={
          <Text weight="bold" color="warning">
            {formatDuration(durationMin)}
          </Text>
        }
      />
    ));
}
