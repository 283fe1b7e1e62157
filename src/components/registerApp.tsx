import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from '../types/services';
import { App } from './App';

/** The module name that MainActivity.kt and SceneDelegate.swift start. */
const APP_MODULE_NAME = 'Swarmlens';

export function registerApp(services: AppServices): void {
  function Root(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(APP_MODULE_NAME, () => Root);
}
