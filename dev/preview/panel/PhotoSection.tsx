import type { ChangeEvent, ReactElement } from 'react';
import type { ScanMode } from '../../../src/types/scan';
import manifest from '../../samples/manifest.json';
import { SelectField, type Option } from './fields';
import type { PreviewState } from './usePreviewState';

function getSampleOptions(mode: ScanMode): Option<string>[] {
  return manifest
    .filter((entry) => entry.mode === mode)
    .map(({ file, description }) => [file, description.replace(/^./, (c) => c.toUpperCase())]);
}

export function PhotoSection({ settings, updateSettings }: PreviewState): ReactElement {
  function loadOwnPhoto({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (!file) return;
    const reader = new FileReader();
    reader.onload = () => {
      const url = reader.result as string;
      updateSettings({ customSample: { url, observationA: null, observationB: null } });
    };
    reader.readAsDataURL(file);
  }

  return (
    <section>
      <h2>In front of the camera</h2>
      <SelectField
        label="Insect sample"
        value={settings.insectSampleFile}
        options={getSampleOptions('insect')}
        onChange={(insectSampleFile) => updateSettings({ insectSampleFile, customSample: null })}
      />
      <SelectField
        label="Wings sample"
        value={settings.wingsSampleFile}
        options={getSampleOptions('wings')}
        onChange={(wingsSampleFile) => updateSettings({ wingsSampleFile, customSample: null })}
      />
      {settings.customSample ? (
        <div className="field">
          Your own photo is in use
          <button onClick={() => updateSettings({ customSample: null })}>Use the samples</button>
        </div>
      ) : (
        <label className="field">
          Your own photo
          <input type="file" accept="image/*" onChange={loadOwnPhoto} />
        </label>
      )}
      <SelectField
        label="Gallery"
        value={settings.pickOutcome}
        options={[
          ['picked', 'Returns the same photo'],
          ['cancelled', 'Is canceled'],
          ['unreadable', 'Cannot read the file'],
          ['permission_denied', 'Has no permission'],
        ]}
        onChange={(pickOutcome) => updateSettings({ pickOutcome })}
      />
    </section>
  );
}
