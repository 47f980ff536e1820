import {Linking} from 'react-native';

type Listener = (url: string) => void;

const listeners: Listener[] = [];

/** Gives each address that opens the phone app, or is opened while it runs. */
export function watchLinks(listener: Listener): void {
  listeners.push(listener);
  Linking.addEventListener('url', ({url}) => listener(url));
}

/**
 * Call it whenever the system makes the app's window, which the JavaScript can
 * outlive. iOS hands over the link with the window, and Android has to be asked.
 */
export async function readOpeningLink(handedOver?: string): Promise<void> {
  const url = handedOver ?? (await Linking.getInitialURL().catch(() => null));
  if (url) listeners.forEach(listener => listener(url));
}
