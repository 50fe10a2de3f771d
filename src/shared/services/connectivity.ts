import type {Unsubscribe} from './subscription';

export interface Connectivity {
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}
