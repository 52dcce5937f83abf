import { Component, type ReactNode } from 'react';

import { ErrorFallback } from './ErrorFallback';

/** Replaces children that throw while rendering with a screen that offers recovery. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
