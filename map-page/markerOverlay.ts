import {Marker, type Map as MapLibreMap} from 'maplibre-gl';
import type {LatLon} from '@domain/geometry';
import type {MapMarker} from '@/shared/map/mapTypes';
import type {MapEvent} from '@/shared/map/protocol';
import {postToApp} from './bridge';
import {createElement} from './elements';
import {createPointFeature, setFeatures} from './geoJson';
import {findFreeShiftY, hasOverlap, shiftBox, type Box} from './labelLayout';
import {findLabelPoint, type DecodedLine} from './lineGeometry';

interface MarkerView {
  point: LatLon;
  className: string;
  text?: string;
  anchor?: 'bottom';
  /** A marker with a higher priority is drawn on top. */
  priority: number;
  pressEvent: MapEvent;
}

/** Open stops at one address cover each other, so each also shows the number of the others. */
function formatStopText(stop: MapMarker & {kind: 'stop'}, markers: MapMarker[]): string {
  const coveredStops = markers.filter(
    other =>
      other !== stop &&
      other.kind === 'stop' &&
      !other.isDone &&
      other.lat === stop.lat &&
      other.lon === stop.lon,
  );
  return stop.isDone || coveredStops.length === 0
    ? String(stop.number)
    : `${stop.number} +${coveredStops.length}`;
}

function describeMarker(marker: MapMarker, markers: MapMarker[]): MarkerView {
  const base = {point: marker, pressEvent: {type: 'markerPress', markerId: marker.id}} as const;
  switch (marker.kind) {
    case 'start':
      return {...base, className: 'start', priority: 0};
    case 'pin':
      return {...base, className: 'pin', anchor: 'bottom', priority: 3};
    case 'stop': {
      const className = `stop ${marker.stopKind} ${marker.isDone ? 'done' : ''}`;
      return {...base, className, text: formatStopText(marker, markers), priority: marker.isDone ? 0 : 1};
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

  constructor(private readonly map: MapLibreMap) {
    map.on('zoomend', () => this.arrangeLabels());
  }

  setMarkers(markers: MapMarker[], lines: DecodedLine[]): void {
    const lineLabels = lines.filter(line => line.label).map(line => describeLineLabel(line, lines));
    const views = [...markers.map(marker => describeMarker(marker, markers)), ...lineLabels].sort(
      (left, right) => right.priority - left.priority,
    );
    this.markers.forEach(marker => marker.remove());
    this.markers = views.map((view, index) => this.addMarker(view, views.length - index));
    setFeatures(
      this.map,
      'markers',
      views.map(view => createPointFeature(view.point)),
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
    this.separateLineLabels();
    this.collapseCoveredLabels();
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
