import { describeError } from '../../domain/errors';
import { formatCount, Locale } from '../../domain/locale';
import { SyncError, SyncFailure } from '../../sync/syncFailures';

type ErrorTarget = 'server' | 'email' | 'code' | 'form';

export interface SignInError {
  /** The input that shows `message`; 'form' shows it in a banner. */
  target: ErrorTarget;
  failure?: SyncFailure;
  message: string;
}

const TARGETS_BY_FAILURE: Partial<Record<SyncFailure, ErrorTarget>> = {
  missingServerUrl: 'server',
  invalidServerUrl: 'server',
  insecureServerUrl: 'server',
  invalidEmail: 'email',
  codeIncorrect: 'code',
  codeExpired: 'code',
  codeAttemptsExceeded: 'code',
};

const ADVICE_BY_FAILURE: Partial<Record<SyncFailure, string>> = {
  unreachable: ' Check its address and your connection, then try again.',
  timeout: ' Try again.',
  serverError: ' Try again in a few minutes.',
};

function formatRetryDelay(seconds: number, locale: Locale): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, locale, 'minute')
    : formatCount(Math.ceil(minutes / 60), locale, 'hour');
}

export function createSignInError(error: unknown, locale: Locale): SignInError {
  if (!(error instanceof SyncError)) {
    return { target: 'form', message: describeError(error) };
  }
  const { failure, retryAfterSeconds } = error;
  return {
    target: TARGETS_BY_FAILURE[failure] ?? 'form',
    failure,
    message:
      failure === 'rateLimited' && retryAfterSeconds
        ? `Too many attempts. Try again in ${formatRetryDelay(
            retryAfterSeconds,
            locale,
          )}.`
        : error.message + (ADVICE_BY_FAILURE[failure] ?? ''),
  };
}
