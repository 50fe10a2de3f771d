import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsMapVisible(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return useIsFocused() && !isInBackground;
}
