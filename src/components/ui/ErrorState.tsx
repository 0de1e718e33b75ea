import { describeError } from '../../domain/errors';
import type { Action } from './Button';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  title?: string;
  /** Shown through `describeError` unless `message` is set. */
  error?: unknown;
  message?: string;
  onRetry?: () => void;
  secondaryAction?: Action;
}

/** What went wrong, with "Try again". */
export function ErrorState({
  title = 'That didn’t work',
  error,
  message = describeError(error),
  onRetry,
  secondaryAction,
}: ErrorStateProps) {
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
      secondaryAction={secondaryAction}
    />
  );
}
