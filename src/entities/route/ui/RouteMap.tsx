import type {ComponentProps} from 'react';
import type {Place} from '@domain/place';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';
import {MapCanvas} from '@/shared/map/MapCanvas';
import {createRouteLine, createStartMarker, createStopMarkers} from '@/shared/map/mapContent';

interface RouteMapProps extends Omit<ComponentProps<typeof MapCanvas>, 'lines' | 'markers'> {
  route: {start: Place | null; stops: readonly RouteStop[]; plan: RoutePlan | null};
}

export function RouteMap({route: {start, stops, plan}, ...mapProps}: RouteMapProps) {
  return (
    <MapCanvas
      {...mapProps}
      lines={plan ? [createRouteLine(plan.directions)] : []}
      markers={[...(start ? [createStartMarker(start)] : []), ...createStopMarkers(stops)]}
    />
  );
}
