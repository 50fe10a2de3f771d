import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shortenAddress} from '@/entities/place/model/addressText';
import {IconMarker} from '@/entities/route/ui/IconMarker';
import {PlanFigures} from '@/entities/route/ui/PlanFigures';
import {RouteProgress} from '@/entities/route/ui/RouteProgress';
import {VehiclePicker} from '@/entities/vehicle/ui/VehiclePicker';
import {Illustration} from '@/shared/ui/Illustration';
import {Column, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Skeleton} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import type {RoutePlanner} from '../model/useRoutePlanner';
import {DraftNotices} from './DraftNotices';
import {PreviewNotices} from './PreviewNotices';
import {StartTimePicker} from './StartTimePicker';
import {StopToolbar} from './StopToolbar';

const FIGURES_HEIGHT = 44;

/** Everything above the first stop. */
export function PlannerHeader({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const {draft, preview} = planner;

  return (
    <Column gap={10} style={styles.header}>
      <Row wrap>
        <VehiclePicker vehicle={draft.vehicle ?? null} onSelect={draft.selectVehicle} />
        {!draft.isUnderWay && <StartTimePicker draft={draft} />}
      </Row>
      {preview.plan && (
        <PlanFigures
          plan={preview.plan}
          isStale={preview.isStale}
          onOpenCostSummary={planner.openCostSummary}
        />
      )}
      {!preview.plan && preview.isLoading && <Skeleton height={FIGURES_HEIGHT} />}
      {/* Once a new route is stored, its own orders would be reported as planned elsewhere. */}
      {!planner.isSaving && <DraftNotices planner={planner} />}
      <PreviewNotices planner={planner} />
      {draft.hasStops && <StopToolbar planner={planner} />}
      {draft.isUnderWay ? (
        <RouteProgress stops={draft.stops} />
      ) : (
        <ListRow
          leading={<IconMarker icon={MapPin} tone={draft.start ? 'neutral' : 'brand'} />}
          title={draft.start ? t('route.start') : t('routePreview.changeStart')}
          subtitle={draft.start ? shortenAddress(draft.start.address) : undefined}
          onPress={planner.startSearch.open}
        />
      )}
      {!draft.hasStops && planner.canChangeOrders && (
        <Column gap={12} align="center">
          <Illustration icon={Package} />
          <Text color="textSecondary" align="center">
            {t('planner.noStops')}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({header: {paddingHorizontal: 16, paddingBottom: 5}});
