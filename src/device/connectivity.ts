import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Connectivity} from '@/shared/services/connectivity';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({isConnected}) => store.setState(isConnected !== false));
  return {isOnline: store.getState, subscribe: store.subscribe};
}
