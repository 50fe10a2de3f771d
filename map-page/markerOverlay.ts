import {Marker, type Map as MapLibreMap} from 'maplibre-gl';
import {getItem} from '@domain/arrays';
import type {LatLon} from '@domain/geometry';
import type {MapMarker} from '@/shared/map/mapTypes';
import type {MapEvent} from '@/shared/map/protocol';
import {postToApp} from './bridge';
import {createElement} from './elements';
import {createPointFeature, setFeatures} from './geoJson';
import {findFreeShiftY, hasOverlap, shiftBox, type Box} from './labelLayout';
import {findLabelPoint, type DecodedLine} from './lineGeometry';
import {clusterStops, formatClusterText} from './stopClusters';

interface MarkerView {
  point: LatLon;
  className: string;
  text?: string;
  anchor?: 'bottom';
  /** A marker with a higher priority is drawn on top. */
  priority: number;
  openStopNumber?: number;
  pressEvent: MapEvent;
}

function describeMarker(marker: MapMarker): MarkerView {
  const base = {point: marker, pressEvent: {type: 'markerPress', markerId: marker.id}} as const;
  switch (marker.kind) {
    case 'start':
      return {...base, className: 'start', priority: -1};
    case 'pin':
      return {...base, className: 'pin', anchor: 'bottom', priority: 3};
    case 'stop': {
      const className = `stop ${marker.stopKind} ${marker.isDone ? 'done' : ''}`;
      const view = {...base, className, text: String(marker.number)};
      return marker.isDone ? {...view, priority: 0} : {...view, priority: 1, openStopNumber: marker.number};
    }
    case 'label': {
      const {text, tone = 'neutral'} = marker;
      return {
        ...base,
        className: `label collapsible ${tone}`,
        text,
        priority: {neutral: 2, success: 3, brand: 4}[tone],
      };
    }
  }
}

function describeLineLabel(line: DecodedLine, lines: DecodedLine[]): MarkerView {
  const otherGeometries = lines.filter(other => other !== line).map(other => other.geometry);
  const isSelected = line.kind === 'route';
  return {
    point: findLabelPoint(line.geometry, otherGeometries),
    className: `label line-label ${isSelected ? 'brand' : 'neutral'}`,
    text: line.label,
    priority: isSelected ? 4 : 2,
    pressEvent: {type: 'linePress', lineId: line.id},
  };
}

/** Draws the scene's markers and the labels of its lines. */
export class MarkerOverlay {
  /** From top to bottom. */
  private markers: Marker[] = [];
  private openStops: {number: number; marker: Marker}[] = [];

  constructor(private readonly map: MapLibreMap) {
    map.on('zoomend', () => this.arrangeLabels());
  }

  setMarkers(markers: MapMarker[], lines: DecodedLine[]): void {
    const lineLabels = lines.filter(line => line.label).map(line => describeLineLabel(line, lines));
    const views = [...markers.map(describeMarker), ...lineLabels].sort(
      (left, right) => right.priority - left.priority,
    );
    this.markers.forEach(marker => marker.remove());
    this.markers = views.map((view, index) => this.addMarker(view, views.length - index));
    this.openStops = views.flatMap(({openStopNumber: number}, index) =>
      number === undefined ? [] : {number, marker: getItem(this.markers, index)},
    );
    setFeatures(
      this.map,
      'markers',
      views.map(view => createPointFeature(view.point, {isPin: view.anchor === 'bottom'})),
    );
    this.arrangeLabels();
  }

  private addMarker({point, className, text, anchor, pressEvent}: MarkerView, zIndex: number): Marker {
    const element = createElement(`marker ${className}`, text);
    element.style.zIndex = String(zIndex);
    element.addEventListener('click', event => {
      event.stopPropagation();
      postToApp(pressEvent);
    });
    return new Marker({element, anchor, subpixelPositioning: true}).setLngLat(point).addTo(this.map);
  }

  private arrangeLabels(): void {
    this.mergeOverlappingStops();
    this.separateLineLabels();
    this.collapseCoveredLabels();
  }

  private mergeOverlappingStops(): void {
    const stops = this.openStops.map(({number, marker}) => {
      const {x, y} = this.map.project(marker.getLngLat());
      return {number, x, y, element: marker.getElement()};
    });
    for (const cluster of clusterStops(stops)) {
      cluster.forEach(({element}, index) => element.toggleAttribute('hidden', index > 0));
      const [{element}] = cluster;
      const text = formatClusterText(cluster);
      // While the camera follows the vehicle, this runs in each frame, and a write would cause a layout.
      if (element.textContent !== text) element.textContent = text;
    }
  }

  /** Moves the label of a line up or down until it overlaps no other. */
  private separateLineLabels(): void {
    const occupiedBoxes: Box[] = [];
    for (const label of this.markers.filter(marker => marker.getElement().matches('.line-label'))) {
      const box = label.setOffset([0, 0]).getElement().getBoundingClientRect();
      const shiftY = findFreeShiftY(box, occupiedBoxes);
      label.setOffset([0, shiftY]);
      occupiedBoxes.push(shiftBox(box, shiftY));
    }
  }

  /** Reduces a label to a dot when it overlaps a label above it. */
  private collapseCoveredLabels(): void {
    const labels = this.markers
      .map(marker => marker.getElement())
      .filter(element => element.matches('.collapsible'));
    const occupiedBoxes: DOMRect[] = [];
    for (const label of labels) {
      label.classList.remove('collapsed');
      const box = label.getBoundingClientRect();
      if (occupiedBoxes.some(occupiedBox => hasOverlap(box, occupiedBox))) label.classList.add('collapsed');
      else occupiedBoxes.push(box);
    }
  }
}
