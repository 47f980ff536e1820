import {useState} from 'react';

export interface SheetProps<Subject> {
  subject: Subject;
  open: boolean;
  onClose: () => void;
}

interface SheetControl<Subject> {
  show: (subject: Subject) => void;
  /** New for each opening, so that a form starts afresh. */
  key: number;
  /** Undefined until first shown. It outlasts closing, for the slide down. */
  props: SheetProps<Subject> | undefined;
}

/** The state of a sheet that opens on one thing at a time. */
export function useSheetFor<Subject>(): SheetControl<Subject> {
  const [key, setKey] = useState(0);
  const [shown, setShown] = useState<{subject: Subject; open: boolean}>();
  return {
    key,
    props: shown && {
      ...shown,
      onClose: () => setShown({...shown, open: false}),
    },
    show: subject => {
      setKey(count => count + 1);
      setShown({subject, open: true});
    },
  };
}
