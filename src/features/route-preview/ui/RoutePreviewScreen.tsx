import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {getItem} from '@domain/arrays';
import {AddressSearch} from '@/entities/place/ui/AddressSearch';
import {DirectionsNotices} from '@/entities/route/ui/DirectionsNotices';
import {VehiclePicker} from '@/entities/vehicle/ui/VehiclePicker';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/Layout';
import {MapScreen, MapSheetContent} from '@/shared/ui/MapScreen';
import {SkeletonList} from '@/shared/ui/Skeleton';
import {useRoutePreview} from '../model/useRoutePreview';
import {LoadPicker} from './LoadPicker';
import {PreviewProblem} from './PreviewProblem';
import {RouteChoiceCard} from './RouteChoiceCard';
import {RouteChoiceDetails} from './RouteChoiceDetails';
import {RouteChoiceMap} from './RouteChoiceMap';
import {RouteEnds} from './RouteEnds';

export function RoutePreviewScreen() {
  const {t} = useTranslation();
  const preview = useRoutePreview();
  const {input, choices, selectedChoice, searchedEnd} = preview;
  const {vehicle, destination} = input;

  return (
    <>
      <MapScreen
        title={t('routePreview.title')}
        sheetHeightPercent={50}
        renderMap={padding => <RouteChoiceMap preview={preview} padding={padding} />}
        footer={
          <Button
            icon={Navigation}
            label={t('today.startNavigation')}
            isDisabled={!selectedChoice}
            isLoading={preview.isStarting}
            onPress={preview.startNavigation}
          />
        }>
        <MapSheetContent>
          <RouteEnds preview={preview} />
          <Row wrap>
            <VehiclePicker vehicle={vehicle} onSelect={input.selectVehicle} />
            <LoadPicker tunnelCode={input.hazmat.tunnelCode} onSelect={input.selectTunnelCode} />
          </Row>
          <PreviewProblem preview={preview} />
          {preview.isLoading && <SkeletonList rowCount={2} />}
          {selectedChoice && vehicle && destination && (
            <>
              <DirectionsNotices directions={selectedChoice.directions} stopNames={[destination.name]} />
              <Column role="radiogroup" gap={8}>
                {choices.map(choice => {
                  const preference = getItem(choice.preferences, 0);
                  return (
                    <RouteChoiceCard
                      key={preference}
                      choice={choice}
                      isSelected={choice === selectedChoice}
                      onPress={() => preview.selectPreference(preference)}
                    />
                  );
                })}
              </Column>
              <RouteChoiceDetails
                choice={selectedChoice}
                vehicle={vehicle}
                destinationTimeZone={destination.timeZone}
              />
            </>
          )}
        </MapSheetContent>
      </MapScreen>
      {searchedEnd && (
        <AddressSearch
          title={t(`routePreview.searchTitles.${searchedEnd}`)}
          onSelect={preview.selectSearchResult}
          onClose={preview.closeSearch}
        />
      )}
    </>
  );
}
