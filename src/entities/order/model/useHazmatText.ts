import {useTranslation} from 'react-i18next';
import {isTunnelProhibited, TUNNEL_CATEGORIES, type HazardClass, type TunnelCode} from '@domain/hazmat';

// A class such as 4.1 cannot be a translation key, because i18next splits keys at dots.
const NAME_KEYS = {
  '1': 'explosives',
  '2': 'gases',
  '3': 'flammableLiquids',
  '4.1': 'flammableSolids',
  '4.2': 'selfIgniting',
  '4.3': 'waterReactive',
  '5.1': 'oxidizing',
  '5.2': 'organicPeroxides',
  '6.1': 'toxic',
  '6.2': 'infectious',
  '7': 'radioactive',
  '8': 'corrosive',
  '9': 'miscellaneous',
} as const satisfies Record<HazardClass, string>;

export function useHazmatText() {
  const {t} = useTranslation();

  function describeHazardClass(hazardClass: HazardClass): string {
    return t('hazmat.class', {hazardClass, name: t(`hazmat.classNames.${NAME_KEYS[hazardClass]}`)});
  }

  function describeTunnelCode(tunnelCode: TunnelCode): string {
    const categories = TUNNEL_CATEGORIES.filter(category => isTunnelProhibited(category, tunnelCode));
    return t('routePreview.load.avoids', {categories: categories.join(', ')});
  }

  return {describeHazardClass, describeTunnelCode};
}
