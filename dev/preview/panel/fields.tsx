import type { ReactElement } from 'react';

export type Option<Value> = readonly [value: Value, label: string];

type FieldProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export function SelectField<const Value>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Option<Value>[] }): ReactElement {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option[0]);
  }

  return (
    <label className="field">
      {label}
      <select
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={(event) => selectOption(event.target.selectedIndex)}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** Anything but a positive number is null. */
export function LengthField({ label, value, onChange }: FieldProps<number | null>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="number"
        min={0}
        step="any"
        placeholder="From the sample"
        defaultValue={value ?? ''}
        onChange={({ target }) => onChange(target.valueAsNumber > 0 ? target.valueAsNumber : null)}
      />
    </label>
  );
}
