import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack: () => boolean; goBack: () => void };
}

/** A navigator's `screenLayout`. An error in one screen leaves the others, and Export, reachable. */
export function renderScreenBoundary({ children, navigation }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}
