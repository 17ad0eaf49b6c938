import { Component } from 'react';

/** Replaces children that threw with `<Fallback error onRetry />`. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { Fallback, children } = this.props;
    const { error } = this.state;
    if (error) {
      return <Fallback error={error} onRetry={() => this.setState({ error: null })} />;
    }
    return children;
  }
}
