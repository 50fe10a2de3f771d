import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {LatLon} from '@domain/geometry';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import type {NamedPlace} from '../model/namedPlace';
import {useDescribePoint} from '../model/useDescribePoint';
import {useMapPin} from '../model/useMapPin';
import {PinMap} from './PinMap';

interface MapPointPickerProps {
  initialPoint: LatLon | null;
  onSelect: (place: NamedPlace) => void;
  onBack: () => void;
}

/** Chooses any point, and names it by the nearest address. */
export function MapPointPicker({initialPoint, onSelect, onBack}: MapPointPickerProps) {
  const {t} = useTranslation();
  const describePoint = useDescribePoint();
  const pin = useMapPin(initialPoint);
  const {point} = pin;
  const {data: place, isFetching} = useQuery({
    queryKey: ['reverseGeocode', point],
    queryFn: point ? () => describePoint(point) : skipToken,
    placeholderData: keepPreviousData,
  });

  return (
    <Screen
      title={t('place.chooseOnMap')}
      isScrollable={false}
      onBack={onBack}
      footer={
        <>
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={place?.name ?? t('place.mapPoint')}
            subtitle={place?.detail}
          />
          <Button
            label={t('place.pin.confirm')}
            isLoading={isFetching}
            isDisabled={!place}
            onPress={() => place && onSelect(place)}
          />
        </>
      }>
      <PinMap pin={pin} hint={t('place.pin.chooseHint')} />
    </Screen>
  );
}
