import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {applyEtas} from '@domain/stop';
import {DirectionsNotices} from '@/entities/route/ui/DirectionsNotices';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {Divider} from '@/shared/ui/Divider';
import {Column} from '@/shared/ui/Layout';
import type {Assignment} from '../model/assignment';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {RemoveFuelStopButton} from './RemoveFuelStopButton';

interface TripDetailsProps {
  assignment: Assignment;
  /** Omitted while the summary offers the arrival. */
  onManualArrival?: () => void;
}

export function TripDetails({assignment, onManualArrival}: TripDetailsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const etas = useGuidanceSelector(({forecast}) => forecast?.etas ?? []);
  const itinerary = useGuidanceSelector(({leg}) => leg?.itinerary);
  const banConflicts = useGuidanceSelector(({forecast}) => forecast?.banConflicts);
  const openStop = (stopId: string) =>
    navigation.navigate('StopDetail', {routeId: assignment.route.id, stopId});

  return (
    <Column gap={12}>
      {onManualArrival && (
        <Button
          variant="secondary"
          icon={MapPinCheck}
          label={t('navigation.arriveManually')}
          onPress={onManualArrival}
        />
      )}
      <RemoveFuelStopButton assignment={assignment} />
      {itinerary && (
        <DirectionsNotices
          hasDeparted
          banConflicts={banConflicts}
          directions={itinerary.directions}
          stopNames={itinerary.stops.map(({id}) => assignment.openStops.find(stop => stop.id === id)?.name)}
        />
      )}
      {applyEtas(assignment.route.stops, etas).map((stop, index) => (
        <Fragment key={stop.id}>
          <Divider />
          <StopRow
            stop={stop}
            stopNumber={index + 1}
            onPress={stop.orderId ? () => openStop(stop.id) : undefined}
          />
        </Fragment>
      ))}
    </Column>
  );
}
