import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

const KEY = 'tokens';
// Any other access control asks for biometrics on every read.
const OPTIONS = {service: 'physio-booking', accessControl: 'none'} as const;

export async function readTokens(): Promise<string | null> {
  return (await getItem(KEY, OPTIONS))?.value ?? null;
}

export async function writeTokens(tokens: string): Promise<void> {
  await setItem(KEY, tokens, OPTIONS);
}

export async function eraseTokens(): Promise<void> {
  await deleteItem(KEY, OPTIONS);
}

/** A phone runs one copy of the app, so nothing else erases its tokens. */
export const onTokensErasedElsewhere: (listener: () => void) => () => void =
  () => () =>
    undefined;
