import type {MapViewHandle} from '@/shared/services/mapView';
import type {MapLine, MapVehicle} from './mapTypes';
import type {AppMessage, MapScene, PageLine} from './protocol';

/** What the loaded page has received. */
interface PageState {
  polylineIds: Map<string, number>;
  sceneJson: string | null;
  vehicle: MapVehicle | null;
}

/** Holds the state of one map, and sends the page what it lacks. */
export class MapBridge {
  private view: MapViewHandle | null = null;
  private scene: MapScene | null = null;
  private vehicle: MapVehicle | null = null;
  private page: PageState | null = null;
  private nextPolylineId = 0;

  attachView(view: MapViewHandle | null): void {
    this.view = view;
  }

  postMessage(message: AppMessage): void {
    if (this.page) this.view?.postMessage(JSON.stringify(message));
  }

  /** Call after each load of the page. */
  resetPage(): void {
    this.page = {polylineIds: new Map(), sceneJson: null, vehicle: null};
    this.sendScene();
    this.sendVehicle();
  }

  /** A null `scene` suspends all updates, so that a hidden page renders nothing. */
  setScene(scene: MapScene | null): void {
    this.scene = scene;
    this.sendScene();
    this.sendVehicle();
  }

  setVehicle(vehicle: MapVehicle | null): void {
    this.vehicle = vehicle;
    this.sendVehicle();
  }

  private sendScene(): void {
    const {page, scene} = this;
    if (!page || !scene) return;

    const lines = scene.lines.map(line => this.registerLine(page, line));
    for (const polyline of page.polylineIds.keys()) {
      if (!scene.lines.some(line => line.polyline === polyline)) page.polylineIds.delete(polyline);
    }

    const pageScene = {...scene, lines};
    const sceneJson = JSON.stringify(pageScene);
    if (sceneJson === page.sceneJson) return;
    page.sceneJson = sceneJson;
    this.postMessage({type: 'setScene', scene: pageScene});
  }

  private registerLine(page: PageState, {polyline, ...line}: MapLine): PageLine {
    let polylineId = page.polylineIds.get(polyline);
    if (polylineId === undefined) {
      polylineId = this.nextPolylineId++;
      page.polylineIds.set(polyline, polylineId);
      this.postMessage({type: 'addPolyline', polylineId, polyline});
    }
    return {...line, polylineId};
  }

  private sendVehicle(): void {
    const {page, vehicle} = this;
    if (!page || !this.scene || vehicle === page.vehicle) return;
    page.vehicle = vehicle;
    this.postMessage({type: 'setVehicle', vehicle});
  }
}
