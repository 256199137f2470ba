import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wordError } from '../i18n/wordError';
import { toApiError, type ApiError } from '../lib/apiError';

/** Runs what a button does, once at a time, and words its failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { t } = useTranslation();
  // A second tap can land before the render that disables the button.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiError | null>(null);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      setFailure(toApiError(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure, setFailure, error: failure && wordError(failure, t) };
}
