import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {MAX_ADDRESS_LENGTH} from '@domain/place';
import {SearchField} from '@/shared/forms/SearchField';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {Screen} from '@/shared/ui/Screen';
import type {NamedPlace} from '../model/namedPlace';
import {useAddressSearch} from '../model/useAddressSearch';
import {MapPointPicker} from './MapPointPicker';
import {RecentPlaces} from './RecentPlaces';
import {SearchResults} from './SearchResults';
import {SearchShortcuts} from './SearchShortcuts';

interface AddressSearchProps {
  title: string;
  initialText?: string;
  /** The caller unmounts the search; `onClose` is not called after a selection. */
  onSelect: (place: NamedPlace) => void;
  onClose: () => void;
}

/** A full-screen search that opens when it is mounted. */
export function AddressSearch({title, initialText = '', onSelect, onClose}: AddressSearchProps) {
  const {t} = useTranslation();
  const search = useAddressSearch(initialText, onSelect);

  if (search.mapPicker.isOpen) {
    return (
      <FullScreenModal onBack={search.mapPicker.close}>
        <MapPointPicker
          initialPoint={search.mapCenter}
          onSelect={search.selectPlace}
          onBack={search.mapPicker.close}
        />
      </FullScreenModal>
    );
  }

  return (
    <FullScreenModal onBack={onClose}>
      <Screen
        title={title}
        onBack={onClose}
        headerContent={
          <SearchField
            autoFocus
            label={t('place.searchLabel')}
            value={search.text}
            maxLength={MAX_ADDRESS_LENGTH}
            isLoading={search.hasQuery && search.isSearching}
            onChangeText={search.setText}
          />
        }>
        {(!search.hasQuery || search.error !== null) && <SearchShortcuts search={search} />}
        <RecentPlaces search={search} />
        {search.hasQuery && <SearchResults search={search} />}
        {!search.hasQuery && search.recentPlaces?.length === 0 && (
          <EmptyState icon={MapPin} title={t('place.empty.title')} message={t('place.empty.message')} />
        )}
      </Screen>
    </FullScreenModal>
  );
}
