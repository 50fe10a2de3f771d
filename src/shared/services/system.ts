import type {Unsubscribe} from './subscription';

export interface SystemService {
  appVersion: string;
  getDeviceId(): Promise<string>;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  getTimeZone(): string;
  /** Replaces the default action of Android's back button until unsubscribed. */
  interceptBackButton(onPress: () => void): Unsubscribe;
  /** Opens a `tel:` or `https:` URL in another app. */
  openUrl(url: string): Promise<void>;
}
