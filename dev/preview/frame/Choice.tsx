import type { ReactElement } from 'react';

interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly (readonly [text: string, value: Value])[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([text, optionValue]) => (
          <button
            key={text}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
