import NetInfo from '@react-native-community/netinfo';

// The library would otherwise ping a third party. Only our own server matters.
NetInfo.configure({reachabilityShouldRun: () => false});

let connected = true;

/** False only when the device is known to have no network at all. */
export function hasNetwork(): boolean {
  return connected;
}

export function onNetworkChange(
  listener: (connected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({isConnected}) => {
    if (connected === (isConnected !== false)) return;
    connected = !connected;
    listener(connected);
  });
}
