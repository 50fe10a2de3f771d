import {useTranslation} from 'react-i18next';
import type {Hazard} from '@domain/directions';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Returns a function that names a hazard in a few words. */
export function useHazardText(): (hazard: Hazard) => string {
  const {t} = useTranslation();
  const {formatDuration, formatMeters, formatTonnes} = useFormatters();

  return hazard => {
    switch (hazard.type) {
      case 'clearance': {
        const isWeightLimit = hazard.limitKind === 'weight' || hazard.limitKind === 'axle_load';
        const limit = isWeightLimit ? formatTonnes(hazard.limit) : formatMeters(hazard.limit);
        return t(`hazard.limits.${hazard.limitKind}`, {limit});
      }
      case 'tunnel':
        return joinParts(
          hazard.name ?? t('hazard.types.tunnel'),
          hazard.category && t('hazard.tunnelCategory', {category: hazard.category}),
        );
      case 'traffic':
        return joinParts(
          t(`hazard.trafficCauses.${hazard.cause}`),
          hazard.delayMin >= 1 && t('hazard.delay', {duration: formatDuration(hazard.delayMin)}),
        );
      default:
        return t(`hazard.types.${hazard.type}`);
    }
  };
}
