import type {Unsubscribe} from './subscription';

/** Each method applies until its result is called. */
export interface PowerService {
  keepScreenAwake(): Unsubscribe;
  /** Keeps timers, location and speech running while the screen is off. Android shows `notification`. */
  runInBackground(notification: {title: string; message: string}): Unsubscribe;
}
