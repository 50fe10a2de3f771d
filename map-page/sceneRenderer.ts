import type {Map as MapLibreMap} from 'maplibre-gl';
import type {MapVehicle} from '@/shared/map/mapTypes';
import type {MapScene} from '@/shared/map/protocol';
import {CameraController} from './cameraController';
import {observeGestures} from './gestures';
import type {DecodedLine} from './lineGeometry';
import {MarkerOverlay} from './markerOverlay';
import {RouteOverlay} from './routeOverlay';
import {createStyle} from './style/createStyle';
import {RESTRICTION_LAYER_ID} from './style/signLayers';
import {VehicleOverlay} from './vehicleOverlay';
import {ViewportOverlay} from './viewportOverlay';

/** Applies the app's state to a map whose style has loaded. */
export class SceneRenderer {
  private readonly routeOverlay: RouteOverlay;
  private readonly markerOverlay: MarkerOverlay;
  private readonly vehicleOverlay: VehicleOverlay;
  private readonly viewportOverlay: ViewportOverlay;
  private readonly camera: CameraController;

  constructor(
    readonly map: MapLibreMap,
    private isDark: boolean,
  ) {
    this.routeOverlay = new RouteOverlay(map);
    this.markerOverlay = new MarkerOverlay(map);
    this.viewportOverlay = new ViewportOverlay(map);
    this.camera = new CameraController(map, () => this.routeOverlay.getDrawnPoints());
    this.vehicleOverlay = new VehicleOverlay(map, pose => {
      if (pose?.routePosition && pose.routePosition.line === this.routeOverlay.getRouteGeometry())
        this.routeOverlay.setDrivenOffset(pose.routePosition.offsetM);
      this.camera.setPose(pose);
    });
    observeGestures(map, this.camera);
  }

  setScene(scene: MapScene<DecodedLine>): void {
    if (scene.isDark !== this.isDark)
      this.map.setStyle(createStyle(scene.isDark, this.map.getStyle().sources));
    this.isDark = scene.isDark;
    this.viewportOverlay.setScene(scene);
    this.routeOverlay.setLines(scene.lines);
    this.camera.setScene(scene);
    this.markerOverlay.setMarkers(scene.markers, scene.lines);
  }

  setVehicle(vehicle: MapVehicle | null): void {
    // On the route, the sign of a road that crosses above or below would read as a limit ahead.
    this.setRestrictionVisibility(vehicle && vehicle.offsetM !== null ? 'none' : 'visible');
    this.routeOverlay.setTurnOffset(vehicle?.turnOffsetM ?? null);
    if (vehicle) this.vehicleOverlay.moveVehicle(vehicle, this.routeOverlay.getRouteGeometry());
    else this.vehicleOverlay.hideVehicle();
  }

  private setRestrictionVisibility(visibility: 'visible' | 'none'): void {
    // setLayoutProperty renders a frame even when the value is unchanged.
    if (this.map.getLayoutProperty(RESTRICTION_LAYER_ID, 'visibility') !== visibility)
      this.map.setLayoutProperty(RESTRICTION_LAYER_ID, 'visibility', visibility);
  }
}
