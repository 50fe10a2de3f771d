import type {Unsubscribe} from './subscription';

export interface LinkService {
  /** Calls `onLink` with the URL that has started the app, if any, and with each URL that opens it later. */
  subscribe(onLink: (url: string) => void): Unsubscribe;
}
