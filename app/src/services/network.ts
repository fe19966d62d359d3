import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './config';

// By default the library probes a Google address. The app contacts only its own server.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

/** Calls back when the phone loses or regains its network. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
}
