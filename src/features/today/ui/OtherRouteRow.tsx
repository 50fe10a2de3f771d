import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {useStopText} from '@/entities/stop/model/useStopText';
import {joinParts} from '@/shared/i18n/joinParts';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

export function OtherRouteRow({route, onPress}: {route: Route; onPress: () => void}) {
  const {t} = useTranslation();
  const {formatStopTime} = useStopText();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon={RouteIcon} />}
        title={joinParts(
          formatStopTime(route.startAt, route.start.timeZone),
          t('routeFigures.stopCount', {count: route.stops.length}),
        )}
        subtitle={route.stops[0]?.name}
        onPress={onPress}
      />
    </Card>
  );
}
