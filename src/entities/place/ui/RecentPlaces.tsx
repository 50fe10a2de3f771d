import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {FieldButton} from '@/shared/forms/FieldButton';
import {Row} from '@/shared/ui/Layout';
import type {AddressSearchModel} from '../model/useAddressSearch';
import {PlaceRow} from './PlaceRow';
import {PlaceSection} from './PlaceSection';

export function RecentPlaces({search}: {search: AddressSearchModel}) {
  const {t} = useTranslation();
  if (!search.recentPlaces?.length) return null;

  return (
    <PlaceSection title={t('place.recent')}>
      {search.recentPlaces.map(place => (
        <Row key={place.address} gap={12}>
          <PlaceRow
            place={place}
            icon={Clock}
            tone="neutral"
            position={search.position}
            onSelect={search.selectPlace}
          />
          <FieldButton
            icon={X}
            label={t('place.removeRecent', {name: place.name})}
            onPress={() => search.removeRecentPlace(place)}
          />
        </Row>
      ))}
    </PlaceSection>
  );
}
