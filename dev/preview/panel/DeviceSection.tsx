import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../fakes/FakePermission';
import type { PreviewSettings } from '../previewControls';
import { SelectField, SwitchField, type Option } from './fields';
import type { PreviewState } from './usePreviewState';

const PERMISSION_OPTIONS: Option<PermissionStatus>[] = [
  ['undetermined', 'Granted when asked'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
];
const COLOR_SCHEME_OPTIONS: Option<PreviewSettings['colorScheme']>[] = [
  [null, 'Same as the browser'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];
const FONT_SCALE_OPTIONS = [0.85, 1, 1.3, 1.6, 2].map((fontScale): Option<number> => [
  fontScale,
  `${Math.round(fontScale * 100)}%`,
]);

export function DeviceSection({ settings, updateSettings, runAction }: PreviewState): ReactElement {
  /** On a phone the user changes these in the system settings and then returns to the app. */
  function updateSystemSettings(changes: Partial<PreviewSettings>): void {
    updateSettings(changes);
    runAction((controls) => controls.enterForeground());
  }

  return (
    <section>
      <h2>Phone</h2>
      <SwitchField
        label="Offline"
        value={settings.isOffline}
        onChange={(isOffline) => updateSettings({ isOffline })}
      />
      <SwitchField
        label="Storage full"
        value={settings.isStorageFull}
        onChange={(isStorageFull) => updateSettings({ isStorageFull })}
      />
      <SwitchField
        label="Camera works"
        value={settings.isCameraAvailable}
        onChange={(isCameraAvailable) => updateSettings({ isCameraAvailable })}
      />
      <SelectField
        label="Camera permission"
        value={settings.cameraPermission}
        options={PERMISSION_OPTIONS}
        onChange={(cameraPermission) => updateSystemSettings({ cameraPermission })}
      />
      <SelectField
        label="Notifications"
        value={settings.notificationPermission}
        options={PERMISSION_OPTIONS}
        onChange={(notificationPermission) => updateSystemSettings({ notificationPermission })}
      />
      <label className="field">
        Date (empty is today)
        <input
          type="datetime-local"
          defaultValue={settings.date ?? ''}
          onChange={(event) => updateSystemSettings({ date: event.target.value || null })}
        />
      </label>
      <SelectField
        label="Appearance"
        value={settings.colorScheme}
        options={COLOR_SCHEME_OPTIONS}
        onChange={(colorScheme) => updateSettings({ colorScheme })}
      />
      <SelectField
        label="Text size"
        value={settings.fontScale}
        options={FONT_SCALE_OPTIONS}
        onChange={(fontScale) => updateSettings({ fontScale })}
      />
    </section>
  );
}
