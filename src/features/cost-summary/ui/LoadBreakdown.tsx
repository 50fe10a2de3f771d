import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getItem} from '@domain/arrays';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useOrdersById} from '@/entities/order/model/useOrders';
import {MapCanvas} from '@/shared/map/MapCanvas';
import {createRouteLine, createStartMarker, createStopMarkers} from '@/shared/map/mapContent';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {createEmptySpans} from '../model/emptySpans';
import type {CostFigures} from '../model/useCostFigures';

interface LoadBreakdownProps {
  plan: RoutePlan;
  stops: RouteStop[];
  figures: CostFigures;
}

/** The loaded and the empty distance, as a bar and on the map. */
export function LoadBreakdown({plan, stops, figures}: LoadBreakdownProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const spans = createEmptySpans(plan, stops, useOrdersById());

  return (
    <>
      <Row aria-hidden gap={3}>
        {plan.loadedKm > 0 && <View style={[styles.segment, styles.loaded, {flexGrow: plan.loadedKm}]} />}
        {plan.emptyKm > 0 && <View style={[styles.segment, styles.empty, {flexGrow: plan.emptyKm}]} />}
      </Row>
      <Row wrap justify="space-between">
        {[figures.loaded, figures.empty].map(({label, value}) => (
          <Row key={label} accessible gap={6} align="baseline">
            <Text variant="secondary">{label}</Text>
            <Text weight="bold">{value}</Text>
          </Row>
        ))}
      </Row>
      <MapCanvas
        label={t('costSummary.map')}
        isInteractive={false}
        style={styles.map}
        lines={[{...createRouteLine(plan.directions), spans}]}
        markers={[createStartMarker(getItem(plan.points, 0)), ...createStopMarkers(stops)]}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {height: 12, minWidth: 12, borderRadius: RADII.pill},
  loaded: {backgroundColor: colors.brand},
  empty: {backgroundColor: colors.inputBorder},
  map: {height: 180, overflow: 'hidden', borderRadius: RADII.input},
}));
