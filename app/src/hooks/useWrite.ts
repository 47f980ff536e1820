import type {Reply} from '@physio/client';
import {useCallback, useEffect, useRef} from 'react';
import type {
  LocalFiles,
  Outcome,
  WriteName,
  WriteNote,
  WriteRequest,
} from '@/api';
import {writeItem} from '@/api/outbox/items';
import {outbox} from '@/store/sync';

export type Write = <Name extends WriteName, Fields extends string = never>(
  name: Name,
  request: WriteRequest<Name, NoInfer<Fields>>,
  note: WriteNote,
  /** Uploaded first. Each one's media id goes into the body under its key. */
  files?: LocalFiles<Fields>,
) => Promise<Outcome<Reply<Name>>>;

/**
 * Sends a write through the outbox. The caller shows a refusal; if it has left
 * the screen by then, the refusal stays in the outbox to be seen.
 */
export function useWrite(): Write {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return useCallback<Write>(
    (name, request, note, files) =>
      outbox.send(
        writeItem(name, request, note, files),
        () => mounted.current,
      ) as Promise<Outcome<Reply<typeof name>>>,
    [],
  );
}
