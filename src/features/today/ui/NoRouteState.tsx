import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useNoRouteActions, type NoRouteActions} from '../model/useNoRouteActions';
import {OwnRouteButton} from './OwnRouteButton';

function PlanningButton({actions}: {actions: NoRouteActions}) {
  const {t} = useTranslation();
  if (actions.needsFirstVehicle)
    return <Button icon={Truck} label={t('vehicle.add')} onPress={actions.addVehicle} />;
  if (actions.draftCount === 0)
    return <Button icon={Plus} label={t('planner.orders.empty.create')} onPress={actions.addOrder} />;
  return (
    <Button
      icon={Route}
      label={t('orders.planDrafts', {count: actions.draftCount})}
      onPress={actions.planDrafts}
    />
  );
}

export function NoRouteState() {
  const {t} = useTranslation();
  const actions = useNoRouteActions();
  const {canPlan, needsFirstVehicle, teamRouteCount} = actions;
  const planningMessage = needsFirstVehicle
    ? t('today.empty.firstVehicleMessage')
    : t('today.empty.dispatcherMessage');

  return (
    <EmptyState
      icon={Navigation}
      title={t('today.empty.title')}
      message={canPlan ? planningMessage : t('today.empty.message')}>
      {canPlan && <PlanningButton actions={actions} />}
      <OwnRouteButton variant={canPlan ? 'secondary' : 'primary'} />
      {teamRouteCount > 0 && (
        <Button
          variant="link"
          label={t('route.openRouteCount', {count: teamRouteCount})}
          onPress={actions.openRoutes}
        />
      )}
    </EmptyState>
  );
}
