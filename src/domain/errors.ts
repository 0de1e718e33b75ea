/** An expected failure whose `message` is written for the user. */
export class UserError extends Error {
  override name = 'UserError';
}

const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** Returns the sentence that the user sees for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  if (isDiskFullError(error)) {
    return 'This device is out of storage, so the change wasn’t saved. Free up some space and try again.';
  }
  return 'Something went wrong. Your contacts are safe. Please try again.';
}
