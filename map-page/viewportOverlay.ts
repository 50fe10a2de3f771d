import type {Map as MapLibreMap} from 'maplibre-gl';
import type {PageScene} from '@/shared/map/protocol';
import {DARK_PALETTE, LIGHT_PALETTE} from '@/shared/theme/palette';
import {createElement} from './elements';
import {MAX_EUROPE_ZOOM} from './style/groundLayers';

/** Shows the attribution and the centre pin inside the uncovered area, and sets the palette's CSS variables. */
export class ViewportOverlay {
  private readonly viewport = createElement('viewport');
  private readonly centerPin = createElement('pin center-pin');
  private readonly mapCredit = createElement('credit');

  constructor(map: MapLibreMap) {
    const citiesCredit = createElement('credit', '© GeoNames');
    const attribution = createElement('attribution');
    attribution.append(citiesCredit, this.mapCredit);
    this.viewport.append(this.centerPin, attribution);
    document.body.append(this.viewport);
    map.on('zoom', () => citiesCredit.toggleAttribute('hidden', map.getZoom() >= MAX_EUROPE_ZOOM));
  }

  setScene({isDark, padding, hasCenterPin, attribution}: PageScene): void {
    for (const [name, color] of Object.entries(isDark ? DARK_PALETTE : LIGHT_PALETTE))
      document.body.style.setProperty(`--${name}`, color);
    this.viewport.style.inset = `${padding.top}px ${padding.right}px ${padding.bottom}px ${padding.left}px`;
    this.centerPin.hidden = !hasCenterPin;
    this.mapCredit.textContent = attribution;
  }
}
