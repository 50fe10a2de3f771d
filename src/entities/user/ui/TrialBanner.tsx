import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {useTrial} from '../model/useTrial';

/** Renders nothing before the last week of the trial, or for an active team. */
export function TrialBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {state, isEndingSoon, remainingDayCount} = useTrial();
  const action = {label: t('trial.details'), onPress: () => navigation.navigate('Settings')};

  if (state === 'expired')
    return <Banner isFullWidth tone="danger" icon={Lock} message={t('trial.readOnly')} action={action} />;
  if (!isEndingSoon) return null;
  const message = t('trial.notice', {count: remainingDayCount});
  return <Banner isFullWidth tone="warning" icon={Hourglass} message={message} action={action} />;
}
