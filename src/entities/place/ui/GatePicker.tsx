import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {getDistanceM} from '@domain/geometry';
import type {Place} from '@domain/place';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {useMapPin} from '../model/useMapPin';
import {PinMap} from './PinMap';

interface GatePickerProps {
  place: Place;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

const WARNING_DISTANCE_KM = 1;

/** Moves a place to its entrance and keeps its address. Opens when it is mounted. */
export function GatePicker({place, onSelect, onClose}: GatePickerProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const pin = useMapPin(place);
  const {lat, lon} = pin.point ?? place;
  const distanceKm = getDistanceM(place, {lat, lon}) / 1000;

  return (
    <FullScreenModal onBack={onClose}>
      <Screen
        title={t('place.pin.gateTitle')}
        isScrollable={false}
        onBack={onClose}
        footer={
          <>
            <ListRow leading={<IconTile icon={MapPin} />} title={place.address} />
            {distanceKm > WARNING_DISTANCE_KM && (
              <Banner
                tone="warning"
                message={t('place.pin.farFromAddress', {distance: formatDistance(distanceKm)})}
              />
            )}
            <Button label={t('place.pin.confirm')} onPress={() => onSelect({...place, lat, lon})} />
          </>
        }>
        <PinMap pin={pin} hint={t('place.pin.gateHint')} />
      </Screen>
    </FullScreenModal>
  );
}
