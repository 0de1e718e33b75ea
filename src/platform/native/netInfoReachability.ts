import NetInfo from '@react-native-community/netinfo';
import type { Reachability } from '../Network';

export function createNetInfoReachability(): Reachability {
  // By default the library polls a Google server. A sync server on the local network needs no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // `isConnected` is null while unknown; a request then finds out.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
