import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {shallow} from 'zustand/shallow';
import type {RouteStop} from '@domain/stop';
import {useGuidedLineDownload} from '@/entities/offline-map/model/offlineMapStore';
import {MapCanvas, type MapHandle} from '@/shared/map/MapCanvas';
import {createGuidedLine, createStopMarkers} from '@/shared/map/mapContent';
import type {MapPadding, MapVehicle} from '@/shared/map/mapTypes';
import {SIZES} from '@/shared/theme/tokens';
import type {GuidanceSnapshot} from '../model/guidanceStore';
import {selectMapVehicle} from '../model/selectors';
import {useGuidanceSelector, useGuidanceStore} from '../model/useGuidanceSelector';

export type CameraMode = 'follow' | 'fit' | 'free';

interface NavigationMapProps {
  stops: readonly RouteStop[];
  cameraMode: CameraMode;
  padding: MapPadding;
  onUserMove: () => void;
}

export function NavigationMap({stops, cameraMode, padding, onUserMove}: NavigationMapProps) {
  const store = useGuidanceStore();
  const directions = useGuidanceSelector(({leg}) => leg?.itinerary.directions);
  const legEndOffsetM = useGuidanceSelector(({leg}) => leg?.course.endOffsetM ?? 0);
  const mapRef = useRef<MapHandle>(null);
  const polyline = directions?.polyline;
  useGuidedLineDownload(polyline ?? null);

  useEffect(() => {
    let sentVehicle: MapVehicle | null = null;
    function sendVehicle(snapshot: GuidanceSnapshot): void {
      // An offset on a new line must wait until the map has that line.
      if (snapshot.leg?.itinerary.directions.polyline !== polyline) return;
      const vehicle = selectMapVehicle(snapshot);
      if (!shallow(vehicle, sentVehicle)) mapRef.current?.setVehicle(vehicle);
      sentVehicle = vehicle;
    }
    sendVehicle(store.getState());
    return store.subscribe(sendVehicle);
  }, [polyline, store]);

  return (
    <MapCanvas
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      lines={directions ? [createGuidedLine(directions, legEndOffsetM)] : []}
      markers={createStopMarkers(stops)}
      camera={{mode: cameraMode}}
      // In the overview, the map buttons must not cover a stop.
      padding={cameraMode === 'fit' ? {...padding, right: padding.right + SIZES.drivingTouchTarget} : padding}
      onUserMove={onUserMove}
    />
  );
}
