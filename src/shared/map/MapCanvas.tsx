import {useCallback, useImperativeHandle, useLayoutEffect, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {LatLon} from '@domain/geometry';
import type {MapViewHandle} from '@/shared/services/mapView';
import {useServices} from '@/shared/services/services';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {MapBridge} from './mapBridge';
import type {MapCamera, MapLine, MapMarker, MapPadding, MapVehicle} from './mapTypes';
import type {PageMessage} from './protocol';
import {useIsMapVisible} from './useIsMapVisible';
import {useTileRequests} from './useTileRequests';

export interface MapHandle {
  /** Sends one message to the page and renders no component. */
  setVehicle(vehicle: MapVehicle | null): void;
}

interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  label?: string;
  /** By default the map fills its parent. */
  style?: StyleProp<ViewStyle>;
  lines?: MapLine[];
  markers?: MapMarker[];
  camera?: MapCamera;
  padding?: Partial<MapPadding>;
  isInteractive?: boolean;
  /** Shows a fixed pin at the point that `onMoveEnd` reports. */
  hasCenterPin?: boolean;
  onLinePress?: (lineId: string) => void;
  onMarkerPress?: (markerId: string) => void;
  onUserMove?: () => void;
  onMoveEnd?: (center: LatLon) => void;
}

/** The map of every screen. Props are compared by value, so callers need not memoize them. */
export function MapCanvas({
  ref,
  label,
  style,
  lines = [],
  markers = [],
  camera = {mode: 'fit'},
  padding: {top = 0, right = 0, bottom = 0, left = 0} = {},
  isInteractive = true,
  hasCenterPin = false,
  ...handlers
}: MapCanvasProps) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {isDark} = useTheme();
  const styles = useStyles();
  const isVisible = useIsMapVisible();
  const [bridge] = useState(() => new MapBridge());
  const answerTileRequest = useTileRequests(bridge, isVisible);
  const attachView = useCallback((view: MapViewHandle | null) => bridge.attachView(view), [bridge]);

  useImperativeHandle(ref, () => ({setVehicle: vehicle => bridge.setVehicle(vehicle)}), [bridge]);

  useLayoutEffect(() => {
    const padding = {top, right, bottom, left};
    const attribution = t('map.attribution');
    bridge.setScene(isVisible ? {lines, markers, camera, padding, hasCenterPin, isDark, attribution} : null);
  });

  function handleMessage(json: string) {
    const message = JSON.parse(json) as PageMessage;
    switch (message.type) {
      case 'ready':
        return bridge.resetPage();
      case 'tileRequest':
        return void answerTileRequest(message.tile);
      case 'linePress':
        return handlers.onLinePress?.(message.lineId);
      case 'markerPress':
        return handlers.onMarkerPress?.(message.markerId);
      case 'userMove':
        return handlers.onUserMove?.();
      case 'moveEnd':
        return handlers.onMoveEnd?.(message.center);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('map.label')}
      style={[styles.container, style ?? styles.fill, !isInteractive && styles.inert]}>
      <MapView ref={attachView} onMessage={handleMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {overflow: 'hidden', backgroundColor: colors.chipBackground},
  fill: {flex: 1},
  inert: {pointerEvents: 'none'},
}));
