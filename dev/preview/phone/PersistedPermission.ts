import { FakePermission } from '../../fakes/FakePermission';
import { updateSettings, type SettingsStore } from './settingsStore';

/** Mirrors a setting in both directions, so that a grant survives a reload. */
export class PersistedPermission extends FakePermission {
  constructor(
    private readonly settingsStore: SettingsStore,
    private readonly settingName: 'cameraPermission' | 'notificationPermission',
  ) {
    super(settingsStore.getState()[settingName]);
    settingsStore.subscribe((settings) => (this.status = settings[settingName]));
  }

  override async request(): Promise<boolean> {
    const isGranted = await super.request();
    await updateSettings(this.settingsStore, { [this.settingName]: this.status });
    return isGranted;
  }
}
