import {
  useEffect,
  useId,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Props {
  title: string;
  message: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal question, open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: Props): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    dialog.current?.showModal();
    // The browser gives the focus back after a close, but not after a removal.
    return () => opener?.focus();
  }, []);
  return (
    <dialog ref={dialog} aria-labelledby={titleId} onClose={onClose}>
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        <p className="muted">{message}</p>
        {children}
      </div>
    </dialog>
  );
}
