import {useEffect, useImperativeHandle, useRef} from 'react';
import {MAP_PAGE_HTML} from '@/shared/map/mapPage.generated';
import type {MapViewProps} from '@/shared/services/mapView';

// On a phone, react-native-webview injects this object.
const BRIDGE_SCRIPT = '<script>ReactNativeWebView = {postMessage: json => parent.postMessage(json)}</script>';
const PAGE_URL = URL.createObjectURL(
  new Blob([MAP_PAGE_HTML.replace('<head>', `<head>${BRIDGE_SCRIPT}`)], {type: 'text/html'}),
);
const FRAME_STYLE = {position: 'absolute', width: '100%', height: '100%', border: 0} as const;

export function MapView({ref, onMessage}: MapViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({postMessage: json => frameRef.current?.contentWindow?.postMessage(json)}),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} src={PAGE_URL} data-testid="map-view" tabIndex={-1} style={FRAME_STYLE} />;
}
