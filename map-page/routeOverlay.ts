import type {Feature} from 'geojson';
import type {Map as MapLibreMap} from 'maplibre-gl';
import type {LatLon} from '@domain/geometry';
import {getBearingAtOffsetDeg, getPointAtOffset, sliceLine, type MeasuredLine} from '@domain/measuredLine';
import {createLineFeature, createPointFeature, setFeatures} from './geoJson';
import {splitIntoSections, type DecodedLine} from './lineGeometry';

const NEAR_PART_STEP_M = 3000;
// The vehicle marker covers a longer piece of the line than this.
const MIN_TRIM_DISTANCE_M = 6;
const TURN_ARROW_HALF_LENGTH_M = 35;

function createTurnArrow(line: MeasuredLine, turnOffsetM: number): Feature[] {
  const headOffsetM = turnOffsetM + TURN_ARROW_HALF_LENGTH_M;
  return [
    createLineFeature(sliceLine(line, turnOffsetM - TURN_ARROW_HALF_LENGTH_M, headOffsetM)),
    createPointFeature(getPointAtOffset(line, headOffsetM), {
      bearingDeg: getBearingAtOffsetDeg(line, headOffsetM),
    }),
  ];
}

/**
 * Draws the route, its alternatives and the turn arrow. While driving, the route has a short near part and a far part
 * in separate sources, so that the cost of removing the driven part does not depend on the route's length.
 */
export class RouteOverlay {
  private route: DecodedLine | undefined;
  private alternatives: DecodedLine[] = [];
  private drivenOffsetM = 0;
  private farOffsetM = 0;
  private turnOffsetM: number | null = null;

  constructor(private readonly map: MapLibreMap) {}

  getRouteGeometry(): MeasuredLine | undefined {
    return this.route?.geometry;
  }

  getDrawnPoints(): LatLon[] {
    const geometry = this.getRouteGeometry();
    const routePoints = geometry ? sliceLine(geometry, this.drivenOffsetM, geometry.lengthM) : [];
    return routePoints.concat(this.alternatives.flatMap(line => line.geometry.points));
  }

  setLines(lines: DecodedLine[]): void {
    const previousPolylineId = this.route?.polylineId;
    this.route = lines.find(line => line.kind === 'route');
    this.alternatives = lines.filter(line => line !== this.route);
    if (this.route?.polylineId !== previousPolylineId) {
      this.drivenOffsetM = 0;
      this.farOffsetM = 0;
      this.setTurnOffset(null);
    }
    this.drawNearPart();
    this.drawFarPart();
    const features = this.alternatives.map(({id, kind, geometry}) =>
      createLineFeature(geometry.points, {lineId: id, kind}),
    );
    setFeatures(this.map, 'alternatives', features);
  }

  setDrivenOffset(offsetM: number): void {
    if (Math.abs(offsetM - this.drivenOffsetM) < MIN_TRIM_DISTANCE_M) return;
    const previousFarOffsetM = this.farOffsetM;
    this.drivenOffsetM = offsetM;
    this.farOffsetM = (Math.ceil(offsetM / NEAR_PART_STEP_M) + 1) * NEAR_PART_STEP_M;
    this.drawNearPart();
    if (this.farOffsetM !== previousFarOffsetM) this.drawFarPart();
  }

  setTurnOffset(offsetM: number | null): void {
    if (offsetM === this.turnOffsetM) return;
    this.turnOffsetM = offsetM;
    const features = this.route && offsetM !== null ? createTurnArrow(this.route.geometry, offsetM) : [];
    setFeatures(this.map, 'turn-arrow', features);
  }

  private drawNearPart(): void {
    setFeatures(this.map, 'route-near', this.createSections(this.drivenOffsetM, this.farOffsetM));
  }

  private drawFarPart(): void {
    setFeatures(this.map, 'route-far', this.createSections(this.farOffsetM, Infinity));
  }

  private createSections(fromOffsetM: number, toOffsetM: number): Feature[] {
    if (!this.route) return [];
    const {id, geometry, spans = []} = this.route;
    return splitIntoSections(spans, fromOffsetM, Math.min(toOffsetM, geometry.lengthM)).map(
      ({kind, startOffsetM, endOffsetM}) =>
        createLineFeature(sliceLine(geometry, startOffsetM, endOffsetM), {lineId: id, kind}),
    );
  }
}
