import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';
import type {LateStop} from '@domain/fuelStation';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {useFuelStop, type FuelStopInput} from '../model/useFuelStop';

const MAX_NAMED_STOP_COUNT = 2;

function LateStopsBanner({lateStops}: {lateStops: LateStop[]}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const lines = lateStops
    .slice(0, MAX_NAMED_STOP_COUNT)
    .map(({name, latenessMin}): string =>
      t('fuel.becomesLate', {name, duration: formatDuration(latenessMin)}),
    );
  if (lateStops.length > lines.length)
    lines.push(t('fuel.moreLateStops', {count: lateStops.length - lines.length}));
  return <Banner tone="danger" icon={ClockAlert} message={lines.join('\n')} />;
}

export function AddStopFooter(input: FuelStopInput) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {addedMin, lateStops, isAlreadyAdded, isAdding, addStop} = useFuelStop(input);

  return (
    <>
      {lateStops.length > 0 && <LateStopsBanner lateStops={lateStops} />}
      <Button
        icon={isAlreadyAdded ? Check : MapPinPlus}
        label={
          isAlreadyAdded
            ? t('fuel.alreadyAdded')
            : joinParts(t('fuel.addStop'), `+${formatDuration(addedMin)}`)
        }
        isDisabled={isAlreadyAdded}
        isLoading={isAdding}
        onPress={addStop}
      />
    </>
  );
}
