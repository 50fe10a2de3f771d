import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '@domain/place';
import type {Route} from '@domain/route';
import {AddressSearch} from '@/entities/place/ui/AddressSearch';
import {useRoute} from '@/entities/route/model/useRoutes';
import {MissingRouteScreen} from '@/entities/route/ui/MissingRouteScreen';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import type {ScreenParams, ScreenProps} from '@/shared/navigation/screenParams';
import {MapScreen} from '@/shared/ui/MapScreen';
import {useRoutePlanner} from '../model/useRoutePlanner';
import {OrderPicker} from './OrderPicker';
import {PlannerFooter} from './PlannerFooter';
import {StopList} from './StopList';
import {StopSheet} from './StopSheet';

function RoutePlannerView({route, params}: {route: Route | undefined; params: ScreenParams['RoutePlanner']}) {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const planner = useRoutePlanner(route, params);
  const [selectedStopId, selectStop] = useState<string | null>(null);
  const {draft, preview, orderPicker, startSearch} = planner;
  const selectedStop = draft.stops.find(stop => stop.id === selectedStopId);

  function selectStart(place: Place) {
    draft.selectStart(place);
    startSearch.close();
  }

  return (
    <>
      <MapScreen
        title={t('planner.title')}
        sheetHeightPercent={isShortWindow ? 72 : 62}
        hasContentGestures
        renderMap={padding => (
          <RouteMap
            route={{start: draft.start, stops: preview.stops, plan: preview.plan}}
            padding={padding}
            onMarkerPress={selectStop}
          />
        )}
        footer={<PlannerFooter planner={planner} />}>
        <StopList planner={planner} onSelectStop={selectStop} />
      </MapScreen>
      {selectedStop && <StopSheet planner={planner} stop={selectedStop} onClose={() => selectStop(null)} />}
      {orderPicker.scope && <OrderPicker planner={planner} />}
      {startSearch.isOpen && (
        <AddressSearch
          title={t('routePreview.searchTitles.start')}
          onSelect={selectStart}
          onClose={startSearch.close}
        />
      )}
    </>
  );
}

export function RoutePlannerScreen({route: {params}}: ScreenProps<'RoutePlanner'>) {
  const {t} = useTranslation();
  const route = useRoute(params.routeId);
  if (params.routeId && !route) return <MissingRouteScreen title={t('planner.title')} />;
  return <RoutePlannerView route={route} params={params} />;
}
