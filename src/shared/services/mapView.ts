import type {Ref} from 'react';

export interface MapViewHandle {
  postMessage(json: string): void;
}

/** A view that fills its parent, hosts the map page, and exchanges the messages of `@/shared/map/protocol`. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  onMessage: (json: string) => void;
}
