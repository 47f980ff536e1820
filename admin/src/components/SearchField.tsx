import {MAX_ADMIN_SEARCH_CHARS} from '@physio/contract';
import {useEffect, useState, type ReactElement} from 'react';

const TYPING_PAUSE_MS = 250;

interface Props {
  label: string;
  /** Called at each pause in the typing. */
  onSearch: (search: string) => void;
}

export function SearchField({label, onSearch}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <label className="field">
      {label}
      <input
        type="search"
        maxLength={MAX_ADMIN_SEARCH_CHARS}
        value={typed}
        onChange={({target}) => setTyped(target.value)}
      />
    </label>
  );
}
