import {useTranslation} from 'react-i18next';
import {SyncBadge} from '@/shared/sync/SyncBadge';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useToday, type Today} from '../model/useToday';
import {CurrentRoute} from './CurrentRoute';
import {NextStopButton} from './NextStopButton';
import {NoRouteState} from './NoRouteState';
import {OtherRouteRow} from './OtherRouteRow';
import {OwnRouteButton} from './OwnRouteButton';
import {TodaySkeleton} from './TodaySkeleton';

function TodayContent({today: {route, otherRoutes, initialSync, selectRoute}}: {today: Today}) {
  const {t} = useTranslation();

  if (route) {
    return (
      <>
        <CurrentRoute route={route} />
        {otherRoutes.length > 0 && (
          <Text role="heading" variant="label">
            {t('today.otherRoutes')}
          </Text>
        )}
        {otherRoutes.map(otherRoute => (
          <OtherRouteRow key={otherRoute.id} route={otherRoute} onPress={() => selectRoute(otherRoute.id)} />
        ))}
        <OwnRouteButton variant="secondary" />
      </>
    );
  }

  if (initialSync.error) return <ErrorState error={initialSync.error} onRetry={initialSync.retry} />;
  return initialSync.isPending ? <TodaySkeleton /> : <NoRouteState />;
}

export function TodayScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const {route} = today;
  return (
    // The key scrolls back to the top when another route is selected at the end of the page.
    <Screen
      key={route?.id}
      isRoot
      title={t('bottomBar.Today')}
      actions={<SyncBadge />}
      footer={route && <NextStopButton route={route} />}>
      <TodayContent today={today} />
    </Screen>
  );
}
