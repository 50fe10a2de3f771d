import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {getItem} from '@domain/arrays';
import {isOrderStopKind, type RouteStop} from '@domain/stop';
import {SECOND_MS} from '@domain/time';
import {splitAddress} from '@/entities/place/model/addressText';
import {useTheme} from '@/shared/theme/theme';
import type {Assignment} from '../model/assignment';
import {OVERLAY_MARGIN, useDrivingLayout} from '../model/useDrivingLayout';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {HazardLane} from './HazardLane';
import {ManeuverBanner} from './ManeuverBanner';
import {MapControls} from './MapControls';
import {NavigationMap, type CameraMode} from './NavigationMap';
import {Speedometer} from './Speedometer';
import {StatusBadges} from './StatusBadges';
import {TripSheet} from './TripSheet';

const RECENTER_DELAY_MS = 20 * SECOND_MS;
const MIN_RECENTER_SPEED_MPS = 3;
const MAP_ATTRIBUTION_HEIGHT = 14;

/** The customer of an order need not be the company at its pickup or delivery address. */
function getSiteName({kind, name, address}: RouteStop): string {
  return isOrderStopKind(kind) ? splitAddress(address).street || name : name;
}

/** While the vehicle moves, a panned map returns to it without a touch. */
function useCameraMode(): [CameraMode, (mode: CameraMode) => void] {
  // Each gesture stores a new object, which restarts the timer.
  const [camera, setCamera] = useState<{mode: CameraMode}>({mode: 'follow'});
  const shouldRecenter = useGuidanceSelector(
    ({state}) => camera.mode === 'free' && state.speedMps >= MIN_RECENTER_SPEED_MPS,
  );

  useEffect(() => {
    if (!shouldRecenter) return;
    const timer = setTimeout(() => setCamera({mode: 'follow'}), RECENTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, shouldRecenter]);

  return [camera.mode, mode => setCamera({mode})];
}

export function DrivingView({assignment}: {assignment: Assignment}) {
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  const layout = useDrivingLayout();
  const [cameraMode, setCameraMode] = useCameraMode();
  const {route, openStops} = assignment;
  const nextStop = getItem(openStops, 0);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <NavigationMap
        stops={route.stops}
        cameraMode={cameraMode}
        padding={layout.mapPadding}
        onUserMove={() => setCameraMode('free')}
      />
      <View style={[styles.overlay, styles.instruments, layout.mapPadding]}>
        <View style={[styles.warnings, layout.isCompact && styles.compactWarnings]}>
          <HazardLane isHorizontal={layout.isCompact} />
          <View style={[styles.badges, !layout.isCompact && styles.badgesBesideLane]}>
            <StatusBadges isCompact={layout.isCompact} />
          </View>
        </View>
        <View style={[styles.overlay, styles.speedometer]}>
          <Speedometer />
        </View>
        <View style={[styles.overlay, styles.controls]}>
          <MapControls routeId={route.id} cameraMode={cameraMode} onCameraModeChange={setCameraMode} />
        </View>
      </View>
      <View
        style={[styles.overlay, layout.bannerFrame]}
        onLayout={({nativeEvent}) => layout.setBannerHeight(nativeEvent.layout.height)}>
        <ManeuverBanner siteName={getSiteName(nextStop)} />
      </View>
      <View style={[styles.overlay, styles.sheet, layout.sheetFrame]}>
        <TripSheet
          assignment={assignment}
          nextStop={nextStop}
          expandedHeight={layout.expandedSheetHeight}
          collapsedHeight={layout.sheetHeight}
          onCollapsedHeightChange={layout.setSheetHeight}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  overlay: {position: 'absolute', pointerEvents: 'box-none'},
  instruments: {margin: OVERLAY_MARGIN},
  warnings: {flexDirection: 'row-reverse', alignItems: 'flex-start', gap: 8, pointerEvents: 'none'},
  compactWarnings: {flexDirection: 'row', flexWrap: 'wrap', marginRight: 64},
  badges: {alignItems: 'flex-start', gap: 8, maxWidth: '100%'},
  badgesBesideLane: {flex: 1},
  speedometer: {left: 0, bottom: 4},
  controls: {right: 0, bottom: MAP_ATTRIBUTION_HEIGHT},
  sheet: {top: 0, bottom: 0},
});
