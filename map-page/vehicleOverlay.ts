import {Marker, type Map as MapLibreMap} from 'maplibre-gl';
import type {MeasuredLine} from '@domain/measuredLine';
import type {MapVehicle} from '@/shared/map/mapTypes';
import {createElement} from './elements';
import {createFrameScheduler, getAnimationDurationMs, getElapsedFraction} from './frameScheduler';
import {hasVisibleDifference, interpolatePose, predictPose, type VehiclePose} from './vehiclePose';

// Slightly longer than the interval between fixes, so that a late fix does not stop the motion.
const INTERVAL_FACTOR = 1.15;
const INTERVAL_SMOOTHING_FACTOR = 0.5;
const DEFAULT_INTERVAL_MS = 1000;
// After a longer interval, such as with the screen off, the marker jumps.
const MAX_INTERVAL_MS = 10_000;
const MIN_FULL_SIZE_ZOOM = 14;

interface Animation {
  start: VehiclePose;
  end: VehiclePose;
  startMs: number;
  durationMs: number;
}

/** Animates the vehicle marker between fixes, and requests no frame while the vehicle stands still. */
export class VehicleOverlay {
  private readonly marker = new Marker({
    element: createElement('vehicle'),
    rotationAlignment: 'map',
    pitchAlignment: 'viewport',
    subpixelPositioning: true,
  });
  private readonly requestFrame = createFrameScheduler(() => this.drawFrame());
  private pose: VehiclePose | null = null;
  private animation: Animation | null = null;
  private lastFixMs = -Infinity;
  private meanIntervalMs = DEFAULT_INTERVAL_MS;

  constructor(
    private readonly map: MapLibreMap,
    private readonly onPoseChange: (pose: VehiclePose | null) => void,
  ) {
    map.on('zoom', () =>
      this.marker.getElement().classList.toggle('small', map.getZoom() < MIN_FULL_SIZE_ZOOM),
    );
  }

  hideVehicle(): void {
    this.animation = null;
    this.pose = null;
    this.marker.remove();
    this.onPoseChange(null);
  }

  moveVehicle(vehicle: MapVehicle, line: MeasuredLine | undefined): void {
    this.marker.getElement().classList.toggle('estimate', vehicle.isEstimate);
    const durationMs = getAnimationDurationMs(this.measureIntervalMs() * INTERVAL_FACTOR);
    const end = predictPose(vehicle, line, durationMs, this.pose?.zoom);
    if (!this.pose) {
      this.drawPose(end);
      this.marker.addTo(this.map);
    } else if (this.animation || hasVisibleDifference(this.pose, end)) {
      this.animation = {start: this.pose, end, startMs: performance.now(), durationMs};
      this.requestFrame();
    }
  }

  private measureIntervalMs(): number {
    const intervalMs = performance.now() - this.lastFixMs;
    this.lastFixMs = performance.now();
    if (intervalMs > MAX_INTERVAL_MS) return 0;
    const limitedIntervalMs = Math.min(intervalMs, 2 * DEFAULT_INTERVAL_MS);
    this.meanIntervalMs += (limitedIntervalMs - this.meanIntervalMs) * INTERVAL_SMOOTHING_FACTOR;
    return this.meanIntervalMs;
  }

  private drawFrame(): void {
    if (!this.animation) return;
    const fraction = getElapsedFraction(this.animation);
    this.drawPose(interpolatePose(this.animation.start, this.animation.end, fraction));
    if (fraction < 1) this.requestFrame();
    else this.animation = null;
  }

  private drawPose(pose: VehiclePose): void {
    this.pose = pose;
    this.marker.setLngLat(pose.point).setRotation(pose.headingDeg);
    this.onPoseChange(pose);
  }
}
