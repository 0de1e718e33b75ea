import { Banner, IconName } from '../../components/ui';
import type { SyncFailure } from '../../sync/syncFailures';
import type { SignInError } from './signInErrors';

const ICONS_BY_FAILURE: Partial<Record<SyncFailure, IconName>> = {
  offline: 'cloud-off-outline',
  rateLimited: 'timer-sand',
};

interface ErrorBannerProps {
  error: SignInError | null;
}

/** Shows an error that belongs to no input. */
export function ErrorBanner({ error }: ErrorBannerProps) {
  return error?.target === 'form' ? (
    <Banner
      tone="danger"
      icon={error.failure && ICONS_BY_FAILURE[error.failure]}
      message={error.message}
    />
  ) : null;
}
