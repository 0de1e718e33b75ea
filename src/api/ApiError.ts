import type { components } from './schema';

/** The server's own error code, or the reason why no usable response arrived. */
export type ApiFailure =
  | components['schemas']['ApiErrorCode']
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'invalid_response';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly failure: ApiFailure,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function isApiFailure(
  error: unknown,
  ...failures: ApiFailure[]
): error is ApiError {
  return error instanceof ApiError && failures.includes(error.failure);
}
