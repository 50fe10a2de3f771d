import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {MapScreen, MapSheetContent} from '@/shared/ui/MapScreen';
import {useFuelStations} from '../model/useFuelStations';
import {AddStopFooter} from './AddStopFooter';
import {StationList} from './StationList';
import {StationListHeader} from './StationListHeader';
import {StationMap} from './StationMap';

const LIST_SHEET_PERCENT = 55;
// Shows the whole error state, with its button, on a small phone.
const MESSAGE_SHEET_PERCENT = 72;

function FuelStationsView({route}: {route: Route}) {
  const {t} = useTranslation();
  const model = useFuelStations(route);
  const {fuelType, selectedStation, isLoading} = model;
  const title = t(fuelType === 'electric' ? 'fuel.chargingTitle' : 'fuel.title');

  return (
    <MapScreen
      isUsedWhileDriving
      title={title}
      sheetHeightPercent={isLoading || selectedStation ? LIST_SHEET_PERCENT : MESSAGE_SHEET_PERCENT}
      renderMap={padding => <StationMap route={route} model={model} padding={padding} />}
      footer={
        selectedStation && <AddStopFooter route={route} station={selectedStation} fuelType={fuelType} />
      }>
      <MapSheetContent>
        <StationListHeader title={title} model={model} />
        <StationList model={model} />
      </MapSheetContent>
    </MapScreen>
  );
}

export function FuelStationsScreen({route: {params}}: ScreenProps<'FuelStations'>) {
  const {t} = useTranslation();
  const route = useRoute(params.routeId);
  return route ? <FuelStationsView route={route} /> : <MissingRouteScreen title={t('fuel.title')} />;
}
