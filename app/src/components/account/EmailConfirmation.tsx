import {useState, type ReactElement} from 'react';
import {useMe} from '@/hooks';
import {CodeForm} from './CodeForm';
import {EmailForm} from './EmailForm';

/**
 * Asks for the mailed code, and lets the address be corrected. It fits any card
 * or sheet, and has done its job once `awaitsEmail` is false for the user.
 */
export function EmailConfirmation(): ReactElement {
  const {email} = useMe();
  const [correcting, setCorrecting] = useState(false);
  return email === null || correcting ? (
    <EmailForm email={email} onDone={() => setCorrecting(false)} />
  ) : (
    <CodeForm email={email} onWrongEmail={() => setCorrecting(true)} />
  );
}
