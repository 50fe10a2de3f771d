import {StyleSheet} from 'react-native';
import {PlanFigures} from '@/entities/route/ui/PlanFigures';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {RouteProgress} from '@/entities/route/ui/RouteProgress';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useRouteDayText} from '../model/useRouteDayText';
import type {RouteDetail} from '../model/useRouteDetail';
import {RouteAlertChips} from './RouteAlertChips';
import {RouteStatusChip} from './RouteStatusChip';

export function RouteOverviewCard({detail}: {detail: RouteDetail}) {
  const {route, now} = detail;
  const getDayText = useRouteDayText(now);
  return (
    <Card style={styles.card}>
      <RouteMap route={route} isInteractive={false} style={styles.map} />
      <Column gap={12} style={styles.summary}>
        <Row wrap>
          <Text variant="label" style={styles.day}>
            {getDayText(route)}
          </Text>
          <RouteStatusChip status={route.status} />
          <RouteAlertChips route={route} now={now} />
        </Row>
        {route.plan && (
          <PlanFigures
            plan={route.plan}
            isStale={detail.isPlanStale}
            onOpenCostSummary={detail.openCostSummary}
          />
        )}
        {route.status === 'active' && <RouteProgress stops={route.stops} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  map: {height: 180},
  summary: {padding: 16},
  day: {flexGrow: 1},
});
