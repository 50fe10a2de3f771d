import type {LucideIcon} from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorBanner, ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import {convertToPlace, type GeocodeResult} from '../model/namedPlace';
import type {AddressSearchModel} from '../model/useAddressSearch';
import {PlaceRow} from './PlaceRow';
import {PlaceSection} from './PlaceSection';

const PRECISION_ICONS: Record<GeocodeResult['precision'], LucideIcon> = {
  address: MapPin,
  approximate: MapPin,
  company: Warehouse,
  street: Signpost,
  settlement: Building,
  postcode: Building,
  coordinates: Crosshair,
};

export function SearchResults({search}: {search: AddressSearchModel}) {
  const {t} = useTranslation();
  const {results, error, retry} = search;
  const hasRecentMatches = Boolean(search.recentPlaces?.length);

  if (error) {
    const ErrorView = hasRecentMatches ? ErrorBanner : ErrorState;
    return <ErrorView error={error} onRetry={retry} />;
  }
  if (!results?.length) {
    if (search.isSearching) return <SkeletonList />;
    if (hasRecentMatches) return null;
    return (
      <EmptyState icon={SearchX} title={t('place.noResults.title')} message={t('place.noResults.message')}>
        <Button
          variant="secondary"
          icon={MapPinned}
          label={t('place.chooseOnMap')}
          onPress={search.mapPicker.open}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <PlaceSection title={t('place.results')}>
        {results.map(result => (
          <PlaceRow
            key={[result.label, result.precision, result.lat, result.lon].join()}
            place={convertToPlace(result, t('place.mapPoint'))}
            icon={PRECISION_ICONS[result.precision]}
            tone={result.precision === 'approximate' ? 'warning' : 'brand'}
            warning={result.precision === 'approximate' ? t('place.approximate') : undefined}
            position={search.position}
            onSelect={search.selectPlace}
          />
        ))}
      </PlaceSection>
      <Text variant="caption" weight="regular" align="center">
        {t('place.attribution')}
      </Text>
    </>
  );
}
