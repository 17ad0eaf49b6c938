import { useNavigation } from '@react-navigation/native';

import { ErrorState, ScreenHeader, ScrollScreen } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

function ErrorFallback({ error, onRetry }) {
  const navigation = useNavigation();

  return (
    <ScrollScreen header={navigation.canGoBack() && <ScreenHeader />}>
      <ErrorState error={error} onRetry={onRetry} />
    </ScrollScreen>
  );
}

/** Confines a rendering exception to its screen. */
export function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary Fallback={ErrorFallback}>{children}</ErrorBoundary>;
}
