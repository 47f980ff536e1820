import type {Failure} from '@physio/client';
import {
  get,
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

interface Refusal {
  /** What no field could show. The next submit clears it. */
  message: string | undefined;
  show: (failure: Failure) => void;
}

/** Puts a refusal's messages beside their fields. `rename` maps the server's paths to the form's. */
export function useRefusal<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  rename: (path: string) => string = path => path,
): Refusal {
  const {errors} = useFormState({control: form.control});
  function show(failure: Failure): void {
    const fields = failure.code === 'unreachable' ? {} : (failure.fields ?? {});
    const unplaced: string[] = [];
    let placed = 0;
    for (const [path, message] of Object.entries(fields)) {
      const name = rename(path) as FieldPath<Values>;
      if (get(form.getValues(), name) === undefined) unplaced.push(message);
      else form.setError(name, {message}, {shouldFocus: placed++ === 0});
    }
    if (placed === 0 || unplaced.length > 0)
      form.setError('root.server', {message: unplaced[0] ?? failure.message});
  }
  return {message: errors.root?.server?.message, show};
}
