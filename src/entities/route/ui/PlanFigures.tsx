import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RoutePlan} from '@domain/route';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {Stat} from '@/shared/ui/Stat';
import {Touchable} from '@/shared/ui/Touchable';

interface PlanFiguresProps {
  plan: RoutePlan;
  /** Dims the figures of a plan that no longer matches the route. */
  isStale: boolean;
  onOpenCostSummary: () => void;
}

export function PlanFigures({plan, isStale, onOpenCostSummary}: PlanFiguresProps) {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatMoney} = useFormatters();
  const getTollTotalText = useTollTotalText();
  const figures = [
    {label: t('routeFigures.distance'), value: formatDistance(plan.directions.distanceKm)},
    {label: t('routeFigures.duration'), value: formatDuration(plan.durationMin)},
    {label: t('routeFigures.tolls'), value: getTollTotalText(plan.directions.tolls)},
    {label: t('routeFigures.fuel'), value: formatMoney(plan.fuelCost)},
  ];

  return (
    <Touchable
      aria-label={[t('costSummary.title'), ...figures.map(figure => t('costSummary.line', figure))].join(
        ', ',
      )}
      disabled={isStale}
      onPress={() => onOpenCostSummary()}>
      <Row gap={0}>
        <Row grow wrap>
          {/* The figures wrap in pairs. */}
          {[figures.slice(0, 2), figures.slice(2)].map((pair, index) => (
            <Row key={index} align="flex-start" style={styles.pair}>
              {pair.map(figure => (
                <Stat key={figure.label} {...figure} />
              ))}
            </Row>
          ))}
        </Row>
        <Icon icon={ChevronRight} size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({pair: {flexGrow: 1, flexShrink: 1}});
