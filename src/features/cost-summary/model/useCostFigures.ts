import {useTranslation} from 'react-i18next';
import type {RoutePlan} from '@domain/route';
import {hasEstimatedToll, hasUnknownToll, type TollItem} from '@domain/toll';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';

const PRICE_FRACTION_DIGIT_COUNT = 3;

export interface Figure {
  label: string;
  value: string;
  detail?: string;
}

function getTotalLabelKey(tolls: readonly TollItem[]) {
  if (hasUnknownToll(tolls)) return 'costSummary.totalAtLeast';
  return hasEstimatedToll(tolls) ? 'costSummary.totalEstimated' : 'costSummary.total';
}

/** Formats each figure once, for the screen and for the shared text. */
export function useCostFigures(plan: RoutePlan) {
  const {t} = useTranslation();
  const {formatDateTime, formatDistance, formatMoney, formatNumber} = useFormatters();
  const getTollTotalText = useTollTotalText();
  const {distanceKm, tolls} = plan.directions;
  const {fuelType, fuelLPer100} = plan.vehicle;
  const {price, station} = plan.fuelPrice;
  const unit = t(`vehicle.fuelUnits.${fuelType}`);

  return {
    total: {label: t(getTotalLabelKey(tolls)), value: formatMoney(plan.totalCost)},
    costPerKm: {
      label: t('costSummary.costPerKm'),
      value: formatMoney(distanceKm > 0 ? plan.totalCost / distanceKm : 0),
    },
    distance: {label: t('routeFigures.distance'), value: formatDistance(distanceKm)},
    loaded: {label: t('costSummary.loaded'), value: formatDistance(plan.loadedKm)},
    empty: {label: t('costSummary.empty'), value: formatDistance(plan.emptyKm)},
    fuelCost: {label: t('routeFigures.fuel'), value: formatMoney(plan.fuelCost)},
    fuelQuantity: {
      label: t(`vehicle.fuelTypes.${fuelType}`),
      value: t('costSummary.quantity', {value: formatNumber(plan.fuelQuantity, 1, 1), unit}),
      detail: t('costSummary.consumption', {value: formatNumber(fuelLPer100, 1), unit}),
    },
    fuelPrice: {
      label: t('costSummary.unitPrice', {unit}),
      value: formatMoney(price, PRICE_FRACTION_DIGIT_COUNT),
      detail: station
        ? joinParts(station.name, formatDateTime(station.updatedAt))
        : t('costSummary.teamPrice'),
    },
    tolls: {label: t('routeFigures.tolls'), value: getTollTotalText(tolls)},
  } satisfies Record<string, Figure>;
}

export type CostFigures = ReturnType<typeof useCostFigures>;
