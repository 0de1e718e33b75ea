import { createLocale } from '../../domain/locale';
import { SyncError } from '../../sync/syncFailures';
import { createSignInError } from './signInErrors';

test.each([
  [20, '1 minute'],
  [3500, '59 minutes'],
  [80_000, '23 hours'],
])('a rate limit of %i s names %s', (seconds, expectedText) => {
  const error = new SyncError('rateLimited', seconds);
  expect(createSignInError(error, createLocale('en-US')).message).toBe(
    `Too many attempts. Try again in ${expectedText}.`,
  );
});
