import {Linking} from 'react-native';
import type {LinkService} from '@/shared/services/links';

export function createLinkService(): LinkService {
  // getInitialURL returns the same URL for the life of the process, but a link must be handled once.
  let isInitialUrlRead = false;

  return {
    subscribe(onLink) {
      if (!isInitialUrlRead) void Linking.getInitialURL().then(url => url && onLink(url));
      isInitialUrlRead = true;
      const subscription = Linking.addEventListener('url', ({url}) => onLink(url));
      return () => subscription.remove();
    },
  };
}
