import { ApiError, ApiFailure } from '../api/ApiError';
import { UserError } from '../domain/errors';

const FAILURE_MESSAGES = {
  offline: 'You’re offline. Connect to the internet and try again.',
  unreachable: 'Couldn’t reach the server.',
  timeout: 'The server took too long to answer.',
  serverError: 'The server has a problem at the moment.',
  refused: 'The server refused the request.',
  invalidResponse:
    'This doesn’t look like a Kithbook server. Check its address, and whether your Wi-Fi needs a sign-in.',
  rateLimited: 'Too many attempts. Wait a little and try again.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  storage: 'Couldn’t save on this device. Check that it has free space.',
  invalidEmail: 'Enter an e-mail address like name@example.com.',
  codeIncorrect:
    'That code isn’t right. Check the latest e-mail and try again.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeAttemptsExceeded: 'Too many wrong codes. Ask for a new one.',
  missingServerUrl: 'Enter the address of your sync server first.',
  invalidServerUrl: 'Enter an address like https://sync.example.com.',
  insecureServerUrl:
    'The address must start with https://, so your contacts are encrypted on the way.',
};

export type SyncFailure = keyof typeof FAILURE_MESSAGES;

const FAILURES_BY_API_FAILURE: Record<ApiFailure, SyncFailure> = {
  unreachable: 'unreachable',
  cancelled: 'unreachable',
  timeout: 'timeout',
  unavailable: 'serverError',
  internal: 'serverError',
  unknown_tag: 'serverError',
  forbidden: 'refused',
  invalid_request: 'refused',
  request_too_large: 'refused',
  invalid_response: 'invalidResponse',
  not_found: 'invalidResponse',
  rate_limited: 'rateLimited',
  unauthorized: 'unauthorized',
  invalid_email: 'invalidEmail',
  code_incorrect: 'codeIncorrect',
  code_expired: 'codeExpired',
  code_attempts_exceeded: 'codeAttemptsExceeded',
};

/** Returns the sentence that the user sees for `failure`. */
export function describeSyncFailure(failure: SyncFailure): string {
  return FAILURE_MESSAGES[failure];
}

/** Any error that is no `ApiError` came from the database, the files or the keychain. */
export function getSyncFailure(error: unknown, isOnline: boolean): SyncFailure {
  if (!(error instanceof ApiError)) {
    return 'storage';
  }
  const failure = FAILURES_BY_API_FAILURE[error.failure];
  return !isOnline && (failure === 'unreachable' || failure === 'timeout')
    ? 'offline'
    : failure;
}

/** The failure of an account action. */
export class SyncError extends UserError {
  constructor(
    readonly failure: SyncFailure,
    /** Set with `rateLimited`. */
    readonly retryAfterSeconds?: number,
  ) {
    super(describeSyncFailure(failure));
  }
}
