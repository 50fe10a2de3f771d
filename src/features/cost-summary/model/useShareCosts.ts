import {useTranslation} from 'react-i18next';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {useCountryName} from '@/entities/toll/model/useCountryName';
import {useTollText} from '@/entities/toll/model/useTollText';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {joinParts} from '@/shared/i18n/joinParts';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';
import type {CostFigures, Figure} from './useCostFigures';

/** Returns a function that opens the share sheet with the summary as plain text. */
export function useShareCosts(
  plan: RoutePlan,
  stops: readonly RouteStop[],
  figures: CostFigures,
): () => void {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const {showError} = useToast();
  const {formatVatBasis} = useTollText();
  const getCountryName = useCountryName();
  const getTollTotalText = useTollTotalText();

  function formatFigure({label, value, detail}: Figure): string {
    return joinParts(t('costSummary.line', {label, value}), detail);
  }

  function createText(): string {
    const tollFigures = plan.directions.tolls.map(toll => ({
      label: joinParts(getCountryName(toll.country), toll.scheme),
      value: getTollTotalText([toll]),
    }));
    const vatBasis = tollFigures.length > 0 ? formatVatBasis(plan.vehicle) : undefined;
    const paragraphs = [
      [joinParts(t('costSummary.title'), plan.vehicle.name)],
      [figures.total, figures.costPerKm].map(formatFigure),
      [figures.distance, figures.loaded, figures.empty].map(formatFigure),
      [figures.fuelCost, figures.fuelQuantity, figures.fuelPrice].map(formatFigure),
      [{...figures.tolls, detail: vatBasis}, ...tollFigures].map(formatFigure),
      stops.map(({kind, address}) => formatFigure({label: t(`stop.kinds.${kind}`), value: address})),
    ];
    return paragraphs.map(lines => lines.join('\n')).join('\n\n');
  }

  return () => void sharing.shareText(createText()).catch(showError);
}
