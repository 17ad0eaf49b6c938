import { useState } from 'react';

/** Wraps `onRetry` with a flag that is true until its promise settles. */
export function useRetry(onRetry) {
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry() {
    setIsRetrying(true);
    try {
      await onRetry();
    } finally {
      setIsRetrying(false);
    }
  }

  return { isRetrying, handleRetry };
}
