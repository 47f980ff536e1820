import {ACCENTS, Observable} from '@physio/client';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {THEME_MODES} from '@/themes';

const storedLook = z.object({
  accent: z.enum(ACCENTS),
  mode: z.enum(THEME_MODES),
});
export type Look = z.output<typeof storedLook>;

// The device's, not the user's, so it outlives a sign-out.
const storage = createAsyncStorage('appearance');
const KEY = 'look';

export const look = new Observable<Look>({accent: 'blue', mode: 'system'});

export async function restoreLook(): Promise<void> {
  try {
    const text = await storage.getItem(KEY);
    if (text) look.set(storedLook.parse(JSON.parse(text)));
  } catch {
    // The default look will do.
  }
}

/** Shows at once. Rejects if it could not be remembered. */
export function changeLook(change: Partial<Look>): Promise<void> {
  look.set({...look.get(), ...change});
  return storage.setItem(KEY, JSON.stringify(look.get()));
}
