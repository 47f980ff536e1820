import type {User} from '@physio/contract';

/** The user has still to give an e-mail address, or the code that confirms it. */
export function awaitsEmail({email, needsCode}: User): boolean {
  return email === null || needsCode;
}
