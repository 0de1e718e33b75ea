import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

export interface ErrorBoundaryProps {
  children: ReactNode;
  /** Offers a way out of a screen that keeps failing. */
  onBack?: () => void;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
  error?: unknown;
}

/** Replaces children that throw during render with an error screen that can retry. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasFailed: true, error };
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen body="plain" onBack={this.props.onBack}>
        <ErrorState
          title="Couldn’t show this screen"
          error={this.state.error}
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
