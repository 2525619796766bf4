import type {ReactElement} from 'react';

interface NumberFieldProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

/** Commits on blur, so that a half-typed number is never applied. */
export default function NumberField({
  label,
  value,
  onChange,
}: NumberFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        key={value}
        type="number"
        step="any"
        defaultValue={value}
        onBlur={({target: {valueAsNumber}}) =>
          onChange(Number.isFinite(valueAsNumber) ? valueAsNumber : value)
        }
      />
    </label>
  );
}
