import {useImperativeHandle, useReducer, useRef, type ComponentRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {MAP_PAGE_HTML} from '@/shared/map/mapPage.generated';
import type {MapViewProps} from '@/shared/services/mapView';

// The base URL gives the page a secure origin for its worker. Nothing is requested from it.
const PAGE_SOURCE = {html: MAP_PAGE_HTML, baseUrl: 'https://localhost/'};

export function MapView({ref, onMessage}: MapViewProps) {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  // A WebView whose process the system has terminated stays blank until it is replaced.
  const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);

  useImperativeHandle(ref, () => ({postMessage: json => webViewRef.current?.postMessage(json)}), []);

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={PAGE_SOURCE}
      style={styles.webView}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
