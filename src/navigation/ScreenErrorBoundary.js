import { useNavigation } from '@react-navigation/native';
import { Component } from 'react';

import { ErrorState, ScreenHeader, ScrollScreen } from '../components';

function ErrorFallback({ error, onRetry }) {
  const navigation = useNavigation();

  return (
    <ScrollScreen header={navigation.canGoBack() && <ScreenHeader />}>
      <ErrorState error={error} onRetry={onRetry} />
    </ScrollScreen>
  );
}

/** Confines a rendering exception to its screen. Uncaught, it would close a release build. */
export class ScreenErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error) {
      return <ErrorFallback error={error} onRetry={() => this.setState({ error: null })} />;
    }
    return this.props.children;
  }
}
