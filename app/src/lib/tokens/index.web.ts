const KEY = 'physio-booking.tokens';

export async function readTokens(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeTokens(tokens: string): Promise<void> {
  localStorage.setItem(KEY, tokens);
}

export async function eraseTokens(): Promise<void> {
  localStorage.removeItem(KEY);
}

/** Tells when another tab signs out. */
export function onTokensErasedElsewhere(listener: () => void): () => void {
  function onStorage({key, newValue}: StorageEvent): void {
    if ((key === KEY || key === null) && newValue === null) listener();
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
