import type { ReactElement } from 'react';
import type { ModelScript } from '../../server/scanScript';
import { LengthField, SelectField, type Option } from './fields';
import type { PreviewState } from './usePreviewState';

const CALL_OPTIONS: Option<ModelScript['call']>[] = [
  [null, 'From the sample'],
  ['termite', 'Termite'],
  ['ant', 'Ant'],
  ['unsure', 'Unsure'],
  ['fail', 'Fails'],
];

const LATENCY_OPTIONS: Option<number>[] = [
  [0, 'None'],
  [1500, '1.5 seconds'],
  [8000, '8 seconds'],
  [35_000, '35 seconds (times out)'],
];

export function ModelSection({ settings, updateSettings }: PreviewState): ReactElement {
  return (
    <section>
      <h2>Stand-in models</h2>
      <SelectField
        label="Model A call"
        value={settings.modelACall}
        options={CALL_OPTIONS}
        onChange={(modelACall) => updateSettings({ modelACall })}
      />
      <LengthField
        label="Model A length (mm)"
        value={settings.modelALengthMm}
        onChange={(modelALengthMm) => updateSettings({ modelALengthMm })}
      />
      <SelectField
        label="Model B call"
        value={settings.modelBCall}
        options={CALL_OPTIONS}
        onChange={(modelBCall) => updateSettings({ modelBCall })}
      />
      <LengthField
        label="Model B length (mm)"
        value={settings.modelBLengthMm}
        onChange={(modelBLengthMm) => updateSettings({ modelBLengthMm })}
      />
      <SelectField
        label="Latency"
        value={settings.latencyMs}
        options={LATENCY_OPTIONS}
        onChange={(latencyMs) => updateSettings({ latencyMs })}
      />
    </section>
  );
}
