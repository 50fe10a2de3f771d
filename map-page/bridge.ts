import type {AppMessage, PageMessage} from '@/shared/map/protocol';

export function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(onMessage: (message: AppMessage) => void): void {
  const parseMessage = (event: MessageEvent<string>) => onMessage(JSON.parse(event.data) as AppMessage);
  // The WebView dispatches to `window` on iOS and to `document` on Android. The capture phase sees both.
  window.addEventListener('message', parseMessage, {capture: true});
}
