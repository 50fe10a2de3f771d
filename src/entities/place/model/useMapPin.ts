import {useState} from 'react';
import type {LatLon} from '@domain/geometry';
import type {MapCamera} from '@/shared/map/mapTypes';
import {useCurrentPlace} from './useCurrentPlace';

const BUILDING_ZOOM = 16;

export type MapPinModel = ReturnType<typeof useMapPin>;

function createCamera({lat, lon}: LatLon): MapCamera {
  return {mode: 'center', center: {lat, lon}, zoom: BUILDING_ZOOM};
}

/** A pin at the centre of a map. Without `initialPoint`, `point` is null until the user moves the map. */
export function useMapPin(initialPoint: LatLon | null) {
  const [point, setPoint] = useState(initialPoint);
  const [camera, setCamera] = useState<MapCamera>(initialPoint ? createCamera(initialPoint) : {mode: 'fit'});
  const {findCurrentPlace, locationStatus} = useCurrentPlace();

  async function moveToCurrentPlace() {
    const place = await findCurrentPlace();
    if (!place) return;
    setPoint(place);
    setCamera(createCamera(place));
  }

  return {
    point,
    setPoint,
    camera,
    releaseCamera: () => setCamera({mode: 'free'}),
    locationStatus,
    moveToCurrentPlace: () => void moveToCurrentPlace(),
  };
}
