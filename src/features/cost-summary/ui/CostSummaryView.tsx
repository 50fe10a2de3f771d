import type {LucideIcon} from 'lucide-react-native';
import Euro from 'lucide-react-native/icons/euro';
import Fuel from 'lucide-react-native/icons/fuel';
import RouteIcon from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {TollBreakdown} from '@/entities/toll/ui/TollBreakdown';
import {Divider} from '@/shared/ui/Divider';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {useCostFigures, type CostFigures, type Figure} from '../model/useCostFigures';
import {useShareCosts} from '../model/useShareCosts';
import {LoadBreakdown} from './LoadBreakdown';

function CostTotal({figures: {total, costPerKm}}: {figures: CostFigures}) {
  const {t} = useTranslation();
  return (
    <Row wrap justify="space-between" align="flex-end">
      <Column accessible>
        <Text variant="label" color="onHeaderSecondary">
          {total.label}
        </Text>
        <Text variant="display" color="onBrand">
          {total.value}
        </Text>
      </Column>
      <Column accessible align="flex-end">
        <Text variant="title" color="onBrand">
          {costPerKm.value}
        </Text>
        <Text variant="secondary" color="onHeaderSecondary">
          {t('costSummary.perKm')}
        </Text>
      </Column>
    </Row>
  );
}

function FigureCard({icon, figure, children}: PropsWithChildren<{icon: LucideIcon; figure: Figure}>) {
  return (
    <SectionCard icon={icon} title={figure.label} trailing={<Text variant="heading">{figure.value}</Text>}>
      {children}
    </SectionCard>
  );
}

function FigureRow({figure: {label, detail, value}}: {figure: Figure}) {
  return <ListRow title={label} subtitle={detail} trailing={<Text weight="bold">{value}</Text>} />;
}

export function CostSummaryView({plan, stops}: {plan: RoutePlan; stops: RouteStop[]}) {
  const {t} = useTranslation();
  const figures = useCostFigures(plan);
  const shareCosts = useShareCosts(plan, stops, figures);

  return (
    <Screen
      title={t('costSummary.title')}
      actions={
        <IconButton icon={Share} color="onBrand" label={t('costSummary.share')} onPress={shareCosts} />
      }
      headerContent={<CostTotal figures={figures} />}>
      <FigureCard icon={RouteIcon} figure={figures.distance}>
        <LoadBreakdown plan={plan} stops={stops} figures={figures} />
      </FigureCard>
      <FigureCard icon={Fuel} figure={figures.fuelCost}>
        <Divider />
        <FigureRow figure={figures.fuelQuantity} />
        <FigureRow figure={figures.fuelPrice} />
      </FigureCard>
      <FigureCard icon={Euro} figure={figures.tolls}>
        <Divider />
        <TollBreakdown tolls={plan.directions.tolls} vehicle={plan.vehicle} />
      </FigureCard>
    </Screen>
  );
}
