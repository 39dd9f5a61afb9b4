import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorFallback } from '@/components/common/ErrorFallback';

/** Confines an unexpected error to its screen, so that the rest of the app stays usable. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
