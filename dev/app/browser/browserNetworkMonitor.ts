import type { NetworkMonitor } from '@/services/interfaces/NetworkMonitor';

/** NetInfo listens to `navigator.connection` in Chromium, which does not report going offline in DevTools. */
export const browserNetworkMonitor: NetworkMonitor = {
  watchConnection(onChange) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => onChange(navigator.onLine), { signal: controller.signal });
    }
    onChange(navigator.onLine);
    return () => controller.abort();
  },
};
