import type {SystemService} from '@/shared/services/system';
import {version} from '../../package.json';

export const system: SystemService = {
  appVersion: version,
  getDeviceId: () => Promise.resolve('preview'),
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

  interceptBackButton(onPress) {
    const handleKeyDown = ({key}: KeyboardEvent) => {
      if (key === 'Escape') onPress();
    };
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },

  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
