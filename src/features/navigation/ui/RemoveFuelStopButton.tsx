import MapPinX from 'lucide-react-native/icons/map-pin-x';
import {useTranslation} from 'react-i18next';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {joinParts} from '@/shared/i18n/joinParts';
import {Button} from '@/shared/ui/Button';
import {useToast} from '@/shared/ui/ToastProvider';
import type {Assignment} from '../model/assignment';

/** Renders nothing unless the next stop is a fuel stop. */
export function RemoveFuelStopButton({assignment: {route, openStops}}: {assignment: Assignment}) {
  const {t} = useTranslation();
  const {removeStop} = useRouteActions();
  const {showError} = useToast();
  const [nextStop] = openStops;
  if (nextStop?.kind !== 'fuel') return null;

  return (
    <Button
      variant="danger"
      icon={MapPinX}
      label={joinParts(t('planner.stop.remove'), nextStop.name)}
      onPress={() => void removeStop(route.id, nextStop.id).catch(showError)}
    />
  );
}
