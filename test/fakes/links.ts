export function createFakeLinks() {
  const listeners = new Set();
  return {
    subscribe(onLink) {
      listeners.add(onLink);
      return () => void listeners.delete(onLink);
    },
    openLink: url => listeners.forEach(listener => listener(url)),
  };
}
