import type { NavigationState } from '@react-navigation/native';
import { createStore } from 'zustand';
import { App } from '../../../src/components/App';
import type { ScanMode } from '../../../src/types/scan';
import { MANUAL_LAUNCH_PARAMETER, type PreviewControls } from '../previewControls';
import { renderPage } from '../renderPage';
import { bindSettings } from './bindSettings';
import { createPreviewControls } from './createPreviewControls';
import { createPreviewServices } from './createPreviewServices';
import { getScanMode, getSelectedSample } from './samples';
import { loadSettingsStore } from './settingsStore';
import { SimulatedSafeArea } from './SimulatedSafeArea';

async function startPreview(): Promise<PreviewControls> {
  // A phone has its fonts before the first frame.
  await Promise.all([...document.fonts].map((font) => font.load()));

  const settingsStore = await loadSettingsStore();
  let mode: ScanMode = 'insect';
  const sampleStore = createStore(() => getSelectedSample(settingsStore.getState(), mode));
  const selectSample = (): void =>
    sampleStore.setState(getSelectedSample(settingsStore.getState(), mode));
  settingsStore.subscribe(selectSample);

  function handleNavigationStateChange(state: NavigationState | undefined): void {
    mode = getScanMode(state);
    selectSample();
  }

  const services = await createPreviewServices(settingsStore, sampleStore);
  bindSettings(settingsStore, services);

  function mountApp(): void {
    // Drops MANUAL_LAUNCH_PARAMETER, so that a reload relaunches the app.
    history.replaceState(null, '', location.pathname);
    renderPage(
      <SimulatedSafeArea>
        <App services={services} onNavigationStateChange={handleNavigationStateChange} />
      </SimulatedSafeArea>,
    );
  }

  if (!new URLSearchParams(location.search).has(MANUAL_LAUNCH_PARAMETER)) mountApp();
  return createPreviewControls(services, settingsStore, mountApp);
}

window.preview = startPreview();
