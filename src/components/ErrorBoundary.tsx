import { Component, type ReactNode } from 'react';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors, failed database reads included. Retry mounts the children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
        onBack={this.props.onBack}
      />
    );
  }
}
