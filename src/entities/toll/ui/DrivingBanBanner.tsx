import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import type {DrivingBan} from '@domain/directions';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {useCountryName} from '../model/useCountryName';

export function DrivingBanBanner({ban}: {ban: DrivingBan}) {
  const {t} = useTranslation();
  const {formatWeekdayTime} = useFormatters();
  const getCountryName = useCountryName();

  return (
    <Banner
      tone="warning"
      icon={Ban}
      title={t(`drivingBan.titles.${ban.reason}`, {country: getCountryName(ban.country)})}
      message={t('drivingBan.message', {
        start: formatWeekdayTime(ban.startsAt, ban.timeZone),
        end: formatWeekdayTime(ban.endsAt, ban.timeZone),
      })}
    />
  );
}
