import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Dialog, type Question} from './Dialog';

type Confirm = (question: Question) => Promise<boolean>;

interface Pending {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<Pending | null>(null);
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve =>
        setPending(replaced => {
          // A double tap asks twice; only the question on screen may be confirmed.
          replaced?.resolve(false);
          return {question, resolve};
        }),
      ),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Dialog
          {...pending.question}
          onAnswer={confirmed => {
            setPending(null);
            pending.resolve(confirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

/** Asks in a dialog. Dismissing it answers false. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider');
  return confirm;
}
