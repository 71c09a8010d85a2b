import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import {
  asFailure,
  type Failure,
  handleError,
  refusalCode,
  SESSION_ENDED,
} from '../../utils/failure';
import { useOverlays } from './Overlays';

export interface Action<Args extends unknown[] = []> {
  /** Starts the work. Its outcome arrives in `busy` and `failure`. */
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
}

/**
 * Runs a write once at a time, so a double tap does nothing. A failure shows as a toast, unless
 * `isShown` says that the screen shows it. Being offline is always a toast.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  isShown: boolean = false,
): Action<Args> {
  const { toast } = useOverlays();
  const running = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, failure: null });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    let failure: Failure | null = null;
    try {
      await work(...args);
    } catch (error) {
      failure = handleError(error);
    }
    // Sign in says that a session has ended.
    const isSaid =
      refusalCode(failure) === SESSION_ENDED || (isShown && failure?.kind !== 'offline');
    if (failure && !isSaid) toast(failure.message);
    running.current = false;
    setState({ busy: false, failure });
  }
  return { ...state, run: (...args) => void run(...args) };
}

/** Validates and sends a form. The server's objections go beside their fields, and the input stays. */
export function useSubmit<Values extends FieldValues, Output, Args extends unknown[] = []>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output, ...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(async (...args: Args) => {
    try {
      await form.handleSubmit((values) => send(values, ...args))();
    } catch (error) {
      const failure = asFailure(error);
      const fields = Object.entries((failure.kind === 'refused' && failure.fields) || {});
      const own = fields.filter(([name]) => name in form.getValues());
      for (const [name, message] of own)
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (own.length === 0) throw error;
    }
  }, true);
}
