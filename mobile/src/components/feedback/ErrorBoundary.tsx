import { Component, type ReactNode } from 'react';
import { ErrorState } from './StateViews';

interface Props {
  children: ReactNode;
  /** Shown in place of the usual message with Retry. */
  fallback?: ReactNode;
}

/** Keeps a part that fails to draw or load from taking the rest of the app with it. */
export class ErrorBoundary extends Component<Props, { error: unknown }> {
  state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error === null) {
      return this.props.children;
    }
    return (
      this.props.fallback ?? (
        <ErrorState
          title="This could not be shown"
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      )
    );
  }
}
