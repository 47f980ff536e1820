import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

/** Argon2id is the library's default. The costs are OWASP's minimum. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, {memoryCost: 19_456, timeCost: 2, parallelism: 1});
}

let decoy: Promise<string> | undefined;

/** Takes as long with no account, so that timing gives no address away. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoy ??= hashPassword(randomUUID());
  return verify(stored ?? (await decoy), password);
}
