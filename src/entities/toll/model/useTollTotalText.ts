import {useTranslation} from 'react-i18next';
import {hasEstimatedToll, hasUnknownToll, sumKnownTolls, type TollItem} from '@domain/toll';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Returns a function that words the sum of a route's tolls. An unknown toll never reads as zero. */
export function useTollTotalText(): (tolls: readonly TollItem[]) => string {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  return tolls => {
    if (tolls.length === 0) return t('toll.none');
    const knownTotal = sumKnownTolls(tolls);
    const amount = formatMoney(knownTotal);
    if (hasUnknownToll(tolls))
      return knownTotal > 0 ? t('toll.incompleteTotal', {amount}) : t('toll.unknown');
    return hasEstimatedToll(tolls) ? t('toll.estimatedTotal', {amount}) : amount;
  };
}
