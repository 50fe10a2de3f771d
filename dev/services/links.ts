import type {LinkService} from '@/shared/services/links';

const listeners = new Set<(url: string) => void>();

export const links: LinkService = {
  subscribe(onLink) {
    listeners.add(onLink);
    return () => void listeners.delete(onLink);
  },
};

/** Simulates a tap on a link in another app. */
export function openLink(url: string): void {
  listeners.forEach(listener => listener(url));
}
