import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import type {Vehicle} from '@domain/vehicle';
import {useOnBoardHazmatProfile} from '@/entities/route/model/useRoutes';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {createAssignment, type Assignment} from '../model/assignment';
import {useActiveNavigation} from '../model/useActiveNavigation';
import {GuidanceStoreProvider} from '../model/useGuidanceSelector';
import {DrivingView} from './DrivingView';
import {RemoveFuelStopButton} from './RemoveFuelStopButton';

interface BlockedStateProps {
  assignment: Assignment;
  guidance: ReturnType<typeof useActiveNavigation>;
}

function BlockedState({assignment, guidance}: BlockedStateProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const {needsConnection, blockingFailure, retryRouting, startError, retryStart} = guidance;

  if (needsConnection)
    return (
      <EmptyState
        isWarning
        icon={CloudOff}
        title={t('errors.needs_connection')}
        message={t('navigation.staleRoute')}>
        <RemoveFuelStopButton assignment={assignment} />
      </EmptyState>
    );
  if (!blockingFailure) return <ErrorState error={startError} onRetry={retryStart} />;

  const {error, stopName} = blockingFailure;
  return (
    <EmptyState
      isWarning
      icon={RouteOff}
      title={stopName ? t('navigation.noRouteTo', {name: stopName}) : t('navigation.noRoute')}
      message={getErrorMessage(error)}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={retryRouting} />
      <Button
        variant="secondary"
        label={t('today.routeDetails')}
        onPress={() => navigation.popTo('RouteDetail', {routeId: assignment.route.id})}
      />
      <RemoveFuelStopButton assignment={assignment} />
    </EmptyState>
  );
}

export function ActiveNavigation({route, vehicle}: {route: Route; vehicle: Vehicle}) {
  const {t} = useTranslation();
  const hazmat = useOnBoardHazmatProfile(route);
  const assignment = useMemo(() => createAssignment(route, vehicle, hazmat), [hazmat, route, vehicle]);
  const guidance = useActiveNavigation(assignment);

  if (guidance.needsConnection || guidance.blockingFailure || guidance.startError) {
    return (
      <Screen title={t('navigation.title')}>
        <BlockedState assignment={assignment} guidance={guidance} />
      </Screen>
    );
  }
  return (
    <GuidanceStoreProvider value={guidance.store}>
      <DrivingView assignment={assignment} />
    </GuidanceStoreProvider>
  );
}
