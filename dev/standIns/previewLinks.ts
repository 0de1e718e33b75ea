import type { Links } from '../../src/platform/Links';
import { INITIAL_LINK_PARAMETER, LINK_EVENT_NAME } from './previewSettings';
import type { StandInState } from './StandInState';

/** Returns links that are logged instead of opened. */
export function createPreviewLinks({ switches, log }: StandInState): Links {
  return {
    async openUrl(url) {
      console.info(`Open ${url}`);
      log.openedUrls.push(url);
      return switches.hasLinkHandler;
    },
    async openMap(address) {
      console.info(`Show on the map: ${address}`);
      log.openedMapAddresses.push(address);
      return switches.hasLinkHandler;
    },
    async openSettings() {
      log.openedSettingsCount += 1;
    },
    getInitialUrl: async () =>
      new URLSearchParams(location.search).get(INITIAL_LINK_PARAMETER),
    subscribe(listener) {
      const handleLink = (event: Event) =>
        listener((event as CustomEvent<string>).detail);
      window.addEventListener(LINK_EVENT_NAME, handleLink);
      return () => window.removeEventListener(LINK_EVENT_NAME, handleLink);
    },
  };
}
