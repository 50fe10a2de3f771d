import type {ComponentProps} from 'react';
import {getItem} from '@domain/arrays';
import type {RoutePreference} from '@domain/directions';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {MapCanvas} from '@/shared/map/MapCanvas';
import {createRouteLine, createStartMarker} from '@/shared/map/mapContent';
import type {MapLine, MapMarker} from '@/shared/map/mapTypes';
import type {RoutePreview} from '../model/useRoutePreview';

interface RouteChoiceMapProps extends Pick<ComponentProps<typeof MapCanvas>, 'padding'> {
  preview: RoutePreview;
}

export function RouteChoiceMap({
  preview: {input, choices, selectedChoice, selectPreference},
  padding,
}: RouteChoiceMapProps) {
  const {formatDuration} = useFormatters();

  const lines = choices.map((choice): MapLine => {
    const id = getItem(choice.preferences, 0);
    const label = formatDuration(choice.schedule.durationMin);
    return choice === selectedChoice
      ? {...createRouteLine(choice.directions, id), label}
      : {id, kind: 'alternative', polyline: choice.directions.polyline, label};
  });

  const markers: MapMarker[] = [];
  if (input.start) markers.push(createStartMarker(input.start));
  if (input.destination)
    markers.push({id: 'destination', kind: 'pin', lat: input.destination.lat, lon: input.destination.lon});

  return (
    <MapCanvas
      lines={lines}
      markers={markers}
      padding={padding}
      onLinePress={lineId => selectPreference(lineId as RoutePreference)}
    />
  );
}
