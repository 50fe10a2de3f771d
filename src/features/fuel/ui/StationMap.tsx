import {useMemo} from 'react';
import type {FuelStation} from '@domain/fuelStation';
import {decodePolyline} from '@domain/polyline';
import type {Route} from '@domain/route';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {MapCanvas} from '@/shared/map/MapCanvas';
import {createStartMarker} from '@/shared/map/mapContent';
import type {LabelTone, MapMarker, MapPadding} from '@/shared/map/mapTypes';
import type {FuelStationsModel} from '../model/useFuelStations';
import {useStationText} from '../model/useStationText';

interface StationMapProps {
  route: Route;
  model: FuelStationsModel;
  padding: MapPadding;
}

export function StationMap({route, model, padding}: StationMapProps) {
  const {stations, fuelType, selectedStation, lowestPrice} = model;
  const {formatDistance} = useFormatters();
  const {formatPumpPrice} = useStationText(fuelType);
  const polyline = model.polyline ?? route.plan?.directions.polyline;
  const lineStart = useMemo(() => decodePolyline(polyline ?? '')[0], [polyline]);

  function getTone(station: FuelStation): LabelTone {
    if (station === selectedStation) return 'brand';
    return station.prices[fuelType] === lowestPrice ? 'success' : 'neutral';
  }

  function createStationMarker(station: FuelStation): MapMarker {
    const {id, lat, lon, prices, distanceKm} = station;
    const price = prices[fuelType];
    const text = price === undefined ? formatDistance(distanceKm) : formatPumpPrice(price);
    return {id, lat, lon, kind: 'label', text, tone: getTone(station)};
  }

  return (
    <MapCanvas
      lines={polyline ? [{id: 'route', kind: 'route', polyline}] : []}
      markers={[createStartMarker(lineStart ?? route.start), ...stations.map(createStationMarker)]}
      padding={padding}
      onMarkerPress={model.selectPin}
    />
  );
}
