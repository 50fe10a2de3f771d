import type {Map as MapLibreMap} from 'maplibre-gl';
import {getDistanceM, type LatLon} from '@domain/geometry';
import type {PageScene} from '@/shared/map/protocol';
import {getCurrentView, getFitView, getFollowView, interpolateView, type CameraView} from './cameraViews';
import {createFrameScheduler, getAnimationDurationMs, getElapsedFraction} from './frameScheduler';
import type {VehiclePose} from './vehiclePose';

const TRANSITION_DURATION_MS = 700;
const DEFAULT_CENTER_ZOOM = 15;

/** Returns a value that changes when the scene asks for another view. */
function getTargetKey({camera, lines, markers}: PageScene): string {
  if (camera.mode !== 'fit') return JSON.stringify(camera);
  return JSON.stringify([lines.map(line => line.polylineId).sort(), markers.map(({lat, lon}) => [lat, lon])]);
}

/** Moves the camera as the scene asks. After a gesture, the user keeps control until the scene asks for another view. */
export class CameraController {
  private readonly requestFollowFrame = createFrameScheduler(() => this.followVehicle());
  private scene: PageScene | null = null;
  private pose: VehiclePose | null = null;
  private transition: {start: CameraView; startMs: number; durationMs: number} | null = null;
  private isUserControlled = false;
  private isTouched = false;
  private hasInitialView = false;

  constructor(
    private readonly map: MapLibreMap,
    private readonly getLinePoints: () => LatLon[],
  ) {
    map.on('resize', () => this.applyCamera(0));
  }

  setScene(scene: PageScene): void {
    const previousScene = this.scene;
    this.scene = scene;
    if (!previousScene || getTargetKey(scene) !== getTargetKey(previousScene)) {
      this.isUserControlled = this.isUserControlled && this.isAtRequestedCenter(scene);
      this.applyCamera();
    } else if (JSON.stringify(scene.padding) !== JSON.stringify(previousScene.padding)) {
      this.applyCamera();
    }
  }

  setPose(pose: VehiclePose | null): void {
    const isFirstPose = pose !== null && this.pose === null;
    this.pose = pose;
    if (isFirstPose) this.applyCamera(0);
    else this.followVehicle();
  }

  setUserControlled(): void {
    this.isUserControlled = true;
  }

  /** Following pauses during a touch, because each camera update would cancel the gesture that is starting. */
  setTouched(isTouched: boolean): void {
    this.isTouched = isTouched;
    if (!isTouched && this.scene?.camera.mode === 'follow') this.applyCamera();
  }

  /** True when the app passes back the centre that a gesture has reported. */
  private isAtRequestedCenter({camera}: PageScene): boolean {
    return camera.mode === 'center' && getDistanceM(camera.center, getCurrentView(this.map).center) < 1;
  }

  private applyCamera(requestedDurationMs = TRANSITION_DURATION_MS): void {
    const {map, scene} = this;
    if (!scene) return;
    if (this.isUserControlled || (scene.camera.mode === 'free' && this.hasInitialView)) {
      // The centre pin moves with the padding, and the chosen point must stay under it.
      if (scene.hasCenterPin) map.setPadding(scene.padding);
      return;
    }

    const durationMs = this.hasInitialView ? getAnimationDurationMs(requestedDurationMs) : 0;
    if (scene.camera.mode === 'follow' && this.pose) {
      this.transition = {start: getCurrentView(map), startMs: performance.now(), durationMs};
      this.followVehicle();
    } else {
      const view = this.getStaticView(scene);
      if (!view) return;
      map.easeTo({...view, duration: durationMs});
    }
    this.hasInitialView = true;
  }

  private getStaticView({camera, markers, padding}: PageScene): CameraView | null {
    if (camera.mode === 'center')
      return {center: camera.center, zoom: camera.zoom ?? DEFAULT_CENTER_ZOOM, bearing: 0, pitch: 0, padding};

    const markerPoints = this.pose
      ? [this.pose.point, ...markers.filter(marker => marker.kind === 'stop' && !marker.isDone)]
      : markers;
    const points = this.getLinePoints().concat(markerPoints);
    return points.length > 0 ? getFitView(this.map, points, padding) : null;
  }

  private followVehicle(): void {
    const {map, scene, pose, transition} = this;
    if (scene?.camera.mode !== 'follow' || !pose || this.isUserControlled || this.isTouched) return;

    const view = getFollowView(map, pose, scene.padding);
    const fraction = transition ? getElapsedFraction(transition) : 1;
    if (transition && fraction < 1) {
      map.jumpTo(interpolateView(transition.start, view, 1 - (1 - fraction) ** 3));
      this.requestFollowFrame();
    } else {
      map.jumpTo(view);
    }
  }
}
