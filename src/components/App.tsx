import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReducedMotionContext, useSystemReducedMotion } from '../helpers/animation/reducedMotion';
import { ServicesContext, StoresContext } from '../helpers/app/appContext';
import { useAppStores } from '../helpers/app/useAppStores';
import type { AppServices } from '../types/services';
import { AppNavigator, type NavigationStateListener } from './AppNavigator';
import { ThemeProvider } from './common/ThemeProvider';
import { ToastHost } from './common/ToastHost';
import { ErrorScreen } from './ErrorScreen';

type Props = { services: AppServices; onNavigationStateChange?: NavigationStateListener };

function LoadedApp({ services, onNavigationStateChange }: Props): ReactElement | null {
  const stores = useAppStores(services);
  // The launch screen covers the app until the navigator is ready.
  if (!stores) return null;
  return (
    <StoresContext value={stores}>
      <AppNavigator onStateChange={onNavigationStateChange} />
      <ToastHost />
    </StoresContext>
  );
}

/** Requires a safe-area context above it. */
export function App(props: Props): ReactElement {
  const { services } = props;
  const isMotionReduced = useSystemReducedMotion();
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ReducedMotionContext value={isMotionReduced}>
          <ThemeProvider>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={() => void services.splash.hide()}
            >
              <LoadedApp {...props} />
            </ErrorBoundary>
          </ThemeProvider>
        </ReducedMotionContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
