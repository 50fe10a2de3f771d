import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import type {BanConflict} from '@domain/banConflicts';
import {useStopText} from '@/entities/stop/model/useStopText';
import {DrivingBanBanner} from '@/entities/toll/ui/DrivingBanBanner';
import {Banner} from '@/shared/ui/Banner';

export function BanConflictBanner({conflict}: {conflict: BanConflict}) {
  const {t} = useTranslation();
  const {formatStopTime} = useStopText();
  const {nationalRule, startsAt, endsAt, reachedAt, timeZone} = conflict;
  if (nationalRule) return <DrivingBanBanner ban={{...nationalRule, startsAt, endsAt, timeZone}} />;

  return (
    <Banner
      tone="danger"
      icon={Ban}
      title={t('timedBan.title')}
      message={t('timedBan.message', {
        start: formatStopTime(startsAt, timeZone),
        end: formatStopTime(endsAt, timeZone),
        time: formatStopTime(reachedAt, timeZone),
      })}
    />
  );
}
