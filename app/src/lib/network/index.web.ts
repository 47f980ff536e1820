export function hasNetwork(): boolean {
  return navigator.onLine;
}

export function onNetworkChange(
  listener: (connected: boolean) => void,
): () => void {
  const stop = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => listener(hasNetwork()), {
      signal: stop.signal,
    });
  return () => stop.abort();
}
