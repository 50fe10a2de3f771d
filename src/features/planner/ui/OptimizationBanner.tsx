import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import type {OptimizedPlan} from '../model/useOptimization';

export function OptimizationBanner({result, onUndo}: {result: OptimizedPlan; onUndo: () => void}) {
  const {t} = useTranslation();
  const {formatDistance, formatMoney} = useFormatters();
  const {outcome, saving, plan} = result;

  if (outcome === 'infeasible') return <Banner tone="warning" message={t('planner.optimize.infeasible')} />;
  if (outcome === 'unchanged')
    return <Banner tone="success" icon={Check} message={t('planner.optimize.unchanged')} />;

  const amount = formatMoney(Math.abs(saving.totalCost));
  const costText =
    saving.totalCost < 0
      ? t('planner.optimize.extraCost', {amount})
      : t('planner.optimize.cheaper', {amount});
  const distanceText = t('planner.optimize.distanceChange', {
    distance: formatDistance(plan.directions.distanceKm),
    previousDistance: formatDistance(plan.directions.distanceKm + saving.distanceKm),
  });
  const text =
    outcome === 'repaired'
      ? {title: t('planner.optimize.repaired'), message: costText}
      : {title: costText, message: distanceText};

  return (
    <Banner {...text} tone="success" icon={Sparkles} action={{label: t('common.undo'), onPress: onUndo}} />
  );
}
