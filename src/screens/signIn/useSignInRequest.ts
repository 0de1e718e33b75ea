import { useRef, useState } from 'react';
import { useLocale } from '../../context/ServicesContext';
import { createSignInError, SignInError } from './signInErrors';

/** Runs one request at a time and holds its error. */
export function useSignInRequest() {
  const locale = useLocale();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<SignInError | null>(null);
  // Autofill can deliver a code twice within one render, and a code is valid once.
  const isRunningRef = useRef(false);

  /** Resolves to the error of `request`, or null. */
  async function runRequest(
    request: () => Promise<void>,
  ): Promise<SignInError | null> {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    const requestError = await request().then(
      () => null,
      cause => createSignInError(cause, locale),
    );
    isRunningRef.current = false;
    setIsRunning(false);
    setError(requestError);
    return requestError;
  }

  return { isRunning, error, runRequest, clearError: () => setError(null) };
}
