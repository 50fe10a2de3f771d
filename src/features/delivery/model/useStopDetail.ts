import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {countScannedItems} from '@domain/checklist';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useCallContact} from '@/entities/stop/model/useCallContact';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';
import {getStopActions} from './stopActions';
import {useLeaveStop} from './useLeaveStop';
import type {StopContext} from './useRouteStop';

export function useStopDetail(context: StopContext) {
  const {t} = useTranslation();
  const callContact = useCallContact();
  const {recordStopEvent} = useRouteActions();
  const {showError} = useToast();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const leaveStop = useLeaveStop();
  const member = useMember();
  const {route, stop, checklist} = context;
  const params = {routeId: route.id, stopId: stop.id};

  async function confirmUnscannedItems(): Promise<boolean> {
    const count = checklist.length - countScannedItems(checklist);
    if (count === 0) return true;
    return requestConfirmation({
      title: t('stopDetail.unscanned.title', {count}),
      message: t('stopDetail.unscanned.message'),
      confirmLabel: t('stopDetail.unscanned.confirm'),
    });
  }

  const completion = useMutation({
    async mutationFn() {
      await recordStopEvent(route.id, stop.id, {type: 'done'});
      leaveStop(context, 'done');
    },
    onError: showError,
  });

  async function completeStop(): Promise<void> {
    if (!(await confirmUnscannedItems())) return;
    if (stop.kind === 'delivery') navigation.navigate('PodCapture', params);
    else completion.mutate();
  }

  return {
    ...getStopActions(context, member),
    canOpenOrder: member.canDispatch,
    isCompleting: completion.isPending,
    completeStop: () => void completeStop(),
    reportFailure: () => navigation.navigate('StopFailure', params),
    startNavigation: () => navigation.popTo('Navigation', {routeId: route.id}),
    openStop: (stopId: string) => navigation.replace('StopDetail', {...params, stopId}),
    openOrder: (orderId: string) => navigation.navigate('OrderDetail', {orderId}),
    callContact,
  };
}

export type StopDetail = ReturnType<typeof useStopDetail>;
