// Constants that scripts/map-page/bundleMapPage.ts defines.
declare const WORKER_SOURCE: string;
declare const COUNTRIES_GEOJSON: string;
declare const CITIES_GEOJSON: string;

/** Injected by the view that hosts the page. */
declare const ReactNativeWebView: {postMessage(json: string): void};
